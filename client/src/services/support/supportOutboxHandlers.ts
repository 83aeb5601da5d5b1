import type { OutboxHandler } from "../outbox/outboxHandler";
import { bugReportHandler } from "./bugReports";

export const supportOutboxHandlers: OutboxHandler[] = [bugReportHandler];
