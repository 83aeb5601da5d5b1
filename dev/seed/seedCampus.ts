import { findUser } from "../../server/src/users/userDocuments";
import { seedBugReports } from "./seedBugReports";
import { seedChats } from "./seedChats";
import { seedGrades } from "./seedGrades";
import { seedMoney } from "./seedMoney";
import { seedPeople } from "./seedPeople";
import { seedPosts } from "./seedPosts";
import { seedProfiles } from "./seedProfiles";
import { seedReports } from "./seedReports";
import { seedTasks } from "./seedTasks";
import { seedTimetables } from "./seedTimetables";

/** Seeds a campus in mid-term, dated relative to `now`. Does nothing if it is already seeded. */
export async function seedCampus(now: number): Promise<void> {
  if (await findUser("moderator")) return;

  const context = { now, people: await seedPeople(now) };
  await seedProfiles(context);
  await seedTimetables(context);
  await seedTasks(context);
  await seedGrades(context);
  await seedMoney(context);
  await seedChats(context);
  await seedPosts(context);
  await seedReports(context);
  await seedBugReports(context);
}
