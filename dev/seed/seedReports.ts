import { HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { resolveReport } from "../../server/src/moderation/resolveReport";
import { createTestPost } from "../fixtures/createTestPost";
import { createMessageTarget, createTestReport } from "../fixtures/reportFixtures";
import type { SeedContext } from "./seedPeople";

async function seedEarlierRemoval({ now, people }: SeedContext): Promise<void> {
  const post = await createTestPost(people.spammer, {
    text: "Exam answers for sale, all departments.",
    createdAt: now - 22 * HOUR_MS,
  });
  const target = { type: "post", postId: post.id } as const;
  const reportId = await createTestReport(people.theo, { target }, now - 21 * HOUR_MS);
  await resolveReport(
    { reportId, decision: { action: "remove", reason: "spam" } },
    { user: people.moderator, now: now - 20 * HOUR_MS },
  );
}

/** Leaves two targets in the queue: a post with three reports, and a message. */
export async function seedReports(context: SeedContext): Promise<void> {
  const { now, people } = context;
  await seedEarlierRemoval(context);

  const target = { type: "post", postId: "seed-spam" } as const;
  await createTestReport(people.mira, { target }, now - 2 * HOUR_MS);
  await createTestReport(people.jon, { target }, now - 90 * MINUTE_MS);
  await createTestReport(people.theo, { target }, now - HOUR_MS);

  await createTestReport(
    people.sana,
    {
      target: await createMessageTarget(people.spammer.id, people.sana.id),
      reason: "harassment",
      note: "Got this after I said I wasn’t interested.",
    },
    now - 25 * MINUTE_MS,
  );
}
