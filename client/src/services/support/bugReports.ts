import { attachmentSchema } from "@quadmate/common/media/attachment";
import { bugReportSchema, type BugReport } from "@quadmate/common/support/bugReport";
import { collection, limit, orderBy, query } from "firebase/firestore";
import type { z } from "zod";
import type { LocalImage } from "../../interfaces/MediaServices";
import { releaseAttachment, retainAttachment, uploadAttachment } from "../media/attachments";
import type { OutboxHandler } from "../outbox/outboxHandler";
import { createListQuery, type LiveQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

const payloadSchema = bugReportSchema
  .pick({ text: true, appVersion: true, systemVersion: true, crashRecords: true })
  .extend({ attachment: attachmentSchema.nullable() });
type BugReportPayload = z.infer<typeof payloadSchema>;

export const bugReportHandler: OutboxHandler<BugReportPayload> = {
  name: "bugReport",
  schema: payloadSchema,

  async sendItem({ id, payload: { attachment, ...fields } }, session) {
    if (attachment) await uploadAttachment(session, attachment, { kind: "bugReport" });
    await session.backend.callApi("submitBugReport", {
      ...fields,
      id,
      screenshotUrl: attachment?.mediaUrl ?? null,
      screenshotWidth: attachment?.width ?? null,
      screenshotHeight: attachment?.height ?? null,
    });
  },

  async releaseItem({ payload }, session) {
    if (payload.attachment) await releaseAttachment(session, payload.attachment);
  },
};

interface BugReportDraft extends Pick<BugReport, "text" | "crashRecords"> {
  screenshot: LocalImage | null;
}

export async function enqueueBugReport(
  session: Session,
  { screenshot, ...fields }: BugReportDraft,
): Promise<void> {
  const { generateId, appVersion, systemVersion } = session.services;
  const attachment = screenshot && (await retainAttachment(session, screenshot));
  session.outbox.enqueueItem(bugReportHandler, {
    id: generateId(),
    queueId: "bugReports",
    payload: { ...fields, appVersion, systemVersion, attachment },
  });
}

/** For moderators. The results are other people's reports, so they are not stored on the device. */
export function createBugReportsQuery(session: Session, count: number): LiveQuery<BugReport[]> {
  return createListQuery(
    { key: `bugReports/${count}`, cacheKey: null },
    query(
      collection(session.backend.firestore, "bugReports"),
      orderBy("createdAt", "desc"),
      limit(count),
    ),
    bugReportSchema,
  );
}
