import { reportDraftSchema, type ReportDraft } from "@quadmate/common/moderation/report";
import type { OutboxHandler } from "../outbox/outboxHandler";
import type { Session } from "../session/Session";

export const reportOutboxHandler: OutboxHandler<ReportDraft> = {
  name: "report",
  schema: reportDraftSchema,
  sendItem: ({ id, payload }, { backend }) => backend.callApi("submitReport", { ...payload, id }),
};

export function enqueueReport({ outbox, services }: Session, payload: ReportDraft): void {
  outbox.enqueueItem(reportOutboxHandler, {
    id: services.generateId(),
    queueId: "reports",
    payload,
  });
}
