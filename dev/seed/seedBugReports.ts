import { DAY_MS, HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { submitBugReport } from "../../server/src/support/bugReports";
import { buildBugReportRequest, buildCrashRecord } from "../fixtures/buildBugReport";
import { seedScene } from "./seedMedia";
import type { SeedContext } from "./seedPeople";

export async function seedBugReports({ now, people }: SeedContext): Promise<void> {
  await submitBugReport(buildBugReportRequest(), { user: people.jon, now: now - 2 * DAY_MS });

  const createdAt = now - 3 * HOUR_MS;
  const screenshot = await seedScene("clockTower", {
    ownerId: people.mira.id,
    audience: { kind: "bugReport" },
  });
  await submitBugReport(
    buildBugReportRequest({
      text: "This story froze when I swiped to the next one, then I got the error screen.",
      systemVersion: "iOS 18.2",
      screenshotUrl: screenshot.mediaUrl,
      screenshotWidth: screenshot.width,
      screenshotHeight: screenshot.height,
      crashRecords: [buildCrashRecord({ occurredAt: createdAt - 2 * MINUTE_MS })],
    }),
    { user: people.mira, now: createdAt },
  );
}
