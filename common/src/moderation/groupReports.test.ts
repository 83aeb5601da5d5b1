import { buildReport } from "../../../dev/fixtures/buildReport";
import { countReporters, groupReports, rankReasons } from "./groupReports";
import type { Report } from "./report";

function listGroupedIds(overrides: Partial<Report>[]): string[][] {
  return groupReports(overrides.map(buildReport)).map(({ reports }) => reports.map(({ id }) => id));
}

function buildGroup(overrides: Partial<Report>[]) {
  return { firstReport: buildReport(overrides[0]), reports: overrides.map(buildReport) };
}

describe("groupReports", () => {
  it("orders groups by their first report", () => {
    const groupedIds = listGroupedIds([
      { id: "a", targetId: "post-2" },
      { id: "b", targetId: "post-1" },
      { id: "c", targetId: "post-2" },
    ]);

    expect(groupedIds).toEqual([["a", "c"], ["b"]]);
  });

  it("separates messages that share an id in different conversations", () => {
    const groupedIds = listGroupedIds([
      { id: "a", targetType: "message", conversationId: "chat-1" },
      { id: "b", targetType: "message", conversationId: "chat-2" },
    ]);

    expect(groupedIds).toEqual([["a"], ["b"]]);
  });

  it("separates two decisions on one target", () => {
    const groupedIds = listGroupedIds([
      { id: "a", resolvedAt: 2 },
      { id: "b", resolvedAt: 1 },
    ]);

    expect(groupedIds).toEqual([["a"], ["b"]]);
  });
});

it("ranks the most frequent reason first", () => {
  const group = buildGroup([{ reason: "spam" }, { reason: "nudity" }, { reason: "nudity" }]);

  expect(rankReasons(group)).toEqual(["nudity", "spam"]);
});

it("counts a reporter once", () => {
  const group = buildGroup([{ reporterId: "a" }, { reporterId: "a" }, { reporterId: "b" }]);

  expect(countReporters(group)).toBe(2);
});
