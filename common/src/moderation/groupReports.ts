import type { Report, ReportReason } from "./report";

/** The reports that one decision resolves, or has resolved. */
export interface ReportGroup {
  /** The first of `reports`, which stands for the target. */
  firstReport: Report;
  reports: Report[];
}

/** Groups by target and resolution, in the order of each group's first report. */
export function groupReports(reports: readonly Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const { targetType, conversationId, targetId, targetUserId, resolvedAt } = report;
    const key = JSON.stringify([targetType, conversationId, targetId, targetUserId, resolvedAt]);
    const group = groups.get(key) ?? { firstReport: report, reports: [] };
    group.reports.push(report);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** The distinct reasons of a group, the most frequent first. */
export function rankReasons({ reports }: ReportGroup): ReportReason[] {
  const reasons = reports.map((report) => report.reason);
  const countReason = (reason: ReportReason) => reasons.filter((other) => other === reason).length;
  return [...new Set(reasons)].sort((left, right) => countReason(right) - countReason(left));
}

/** Repeated reports by one person count once. */
export function countReporters({ reports }: ReportGroup): number {
  return new Set(reports.map((report) => report.reporterId)).size;
}
