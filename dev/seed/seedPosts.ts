import { getPostAudience } from "@quadmate/common/campus/getPostAudience";
import type { Post } from "@quadmate/common/campus/post";
import { HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { roundToNearestMinutes } from "date-fns";
import { freeStatuses } from "../../server/src/campus/freeStatusDocuments";
import { createTestPost } from "../fixtures/createTestPost";
import { seedScene } from "./seedMedia";
import type { SeedContext, SeedPeople } from "./seedPeople";

interface SeedPost extends Partial<Pick<Post, "id" | "kind" | "scope">> {
  author: keyof SeedPeople;
  ageMinutes: number;
  text: string;
  scene?: Parameters<typeof seedScene>[0];
}

const POSTS: SeedPost[] = [
  {
    author: "mira",
    ageMinutes: 12,
    scene: "sunset",
    text: "The library roof is open again. Worth all six flights of stairs.",
  },
  { author: "jon", ageMinutes: 40, text: "Anyone have a spare lab coat for the 2 o’clock slot?" },
  {
    author: "sana",
    ageMinutes: 130,
    scene: "canteen",
    text: "The canteen has masala chai until midnight during midterms ☕",
  },
  {
    author: "theo",
    ageMinutes: 260,
    text: "Five-a-side at six behind Hostel 4. We need a keeper.",
  },
  {
    id: "seed-spam",
    author: "spammer",
    ageMinutes: 300,
    text: "Essays written overnight, any subject. Message me for prices.",
  },
  {
    author: "asha",
    ageMinutes: 1500,
    text: "Linear Algebra study group on Thursday? I’ll bring snacks.",
  },
  {
    author: "lena",
    scope: "global",
    ageMinutes: 25,
    scene: "library",
    text: "Exam season in Munich: the library fills up at 7:45. How early is yours?",
  },
  {
    author: "jon",
    scope: "global",
    ageMinutes: 190,
    text: "Going on exchange next year. What do you wish you’d packed?",
  },
  {
    author: "mira",
    kind: "story",
    ageMinutes: 1020,
    scene: "clockTower",
    text: "Last light over the clock tower",
  },
  {
    author: "mira",
    kind: "story",
    ageMinutes: 30,
    text: "Portfolio handed in. Sleeping until Monday.",
  },
  {
    author: "jon",
    kind: "story",
    ageMinutes: 480,
    scene: "nightDesk",
    text: "Lab report, hour five",
  },
  {
    author: "sana",
    kind: "story",
    ageMinutes: 600,
    scene: "monsoon",
    text: "Forgot my umbrella again",
  },
  { author: "theo", kind: "story", ageMinutes: 700, scene: "quad", text: "Lecture cancelled" },
  {
    author: "lena",
    kind: "story",
    scope: "global",
    ageMinutes: 90,
    scene: "nightDesk",
    text: "Model due at nine",
  },
];

async function seedPost({ author, ageMinutes, scene, ...fields }: SeedPost, context: SeedContext) {
  const user = context.people[author];
  const audience = getPostAudience({ scope: fields.scope ?? "campus", collegeId: user.collegeId });
  const photo = scene && (await seedScene(scene, { ownerId: user.id, audience }));
  await createTestPost(user, {
    ...fields,
    ...(photo && { mediaUrl: photo.mediaUrl, mediaW: photo.width, mediaH: photo.height }),
    createdAt: context.now - ageMinutes * MINUTE_MS,
  });
}

async function seedFreeStatuses({ now, people }: SeedContext) {
  for (const [index, user] of [people.theo, people.sana, people.jon, people.mira].entries()) {
    const until = roundToNearestMinutes(now + (index + 1) * HOUR_MS, { nearestTo: 30 }).getTime();
    await freeStatuses.doc(user.id).set({ collegeId: user.collegeId, until });
  }
}

export async function seedPosts(context: SeedContext): Promise<void> {
  for (const post of POSTS) await seedPost(post, context);
  await seedFreeStatuses(context);
}
