import { DAY_MS } from "@quadmate/common/dates/durations";
import type { Html } from "../../pages/html";

interface Operator {
  name: string;
  emailLink: Html;
}

export interface Policy {
  title: string;
  tabLabel: string;
  /** Change it together with the text. */
  revisionDate: string;
  summary: string[];
  renderSections(operator: Operator): Html;
}

export function formatDays(durationMs: number): string {
  return `${durationMs / DAY_MS} days`;
}
