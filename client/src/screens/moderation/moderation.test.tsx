import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { EMPTY_EVIDENCE, type Report } from "@quadmate/common/moderation/report";
import { toProfile } from "@quadmate/common/people/profile";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildReport } from "../../../../dev/fixtures/buildReport";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import * as cachedQueryModule from "../../services/queries/watchCachedQuery";

const MIRA = toProfile(buildUser({ id: "mira", displayName: "Mira Kapoor", course: "Design" }));
const JON = toProfile(buildUser({ id: "jon", displayName: "Jon Okafor" }));
const ACCOUNT: ModeratedAccount = {
  ...MIRA,
  status: "active",
  suspendedUntil: null,
  penaltyCount: 1,
  createdAt: 1,
};
const callApi = jest.fn();
let deliverReports: (openReports: Report[]) => void;
let watchCachedQuery: jest.SpiedFunction<typeof cachedQueryModule.watchCachedQuery>;

beforeEach(() => {
  watchCachedQuery = jest.spyOn(cachedQueryModule, "watchCachedQuery");
});

afterEach(() => {
  callApi.mockReset();
  watchCachedQuery.mockRestore();
});

async function renderConsole(reportFields: Partial<Report> = {}, reportCount = 1) {
  const reports = Array.from({ length: reportCount }, (_, index) =>
    buildReport({ id: `report-${index + 1}`, targetUserId: MIRA.id, ...reportFields }),
  );
  callApi.mockResolvedValue([ACCOUNT]);
  watchCachedQuery.mockImplementation((_storage, { key }, onData) => {
    if (key.startsWith("reports/open")) {
      deliverReports = (openReports) => onData(openReports, false);
      deliverReports(reports);
    }
    return () => undefined;
  });
  const session = await renderApp({
    services: { backend: { ...createTestServices().backend, callApi } },
    route: { name: "Moderation" },
    user: { role: "moderator" },
  });
  // Stops sync, which would otherwise connect once the session counts as online.
  session.stop();
  act(() => {
    session.services.deviceState.setState({ isOnline: true });
    session.state.setState({ authStatus: "valid" });
  });
  await screen.findByText(/1 earlier action/);
}

it("is closed to a student", async () => {
  await renderApp({ route: { name: "Moderation" } });

  expect(screen.getByText("For moderators only")).toBeOnTheScreen();
});

it("suspends for the chosen length", async () => {
  await renderConsole();

  await pressControl("button", "Suspend");
  await pressControl("tab", "3 days");
  await pressControl("button", "Suspend account");

  expect(callApi).toHaveBeenCalledWith("resolveReport", {
    reportId: "report-1",
    decision: { action: "suspend", reason: "spam", dayCount: 3 },
  });
});

it("says that a view-once photo has no copy", async () => {
  await renderConsole({ evidence: { ...EMPTY_EVIDENCE, kind: "viewonce" } });

  expect(screen.getByText("View-once photo. No copy is kept.")).toBeOnTheScreen();
});

it("shows a reported GIF from the bundled pack", async () => {
  await renderConsole({ evidence: { ...EMPTY_EVIDENCE, kind: "gif", clipId: "chai" } });

  expect(screen.getByLabelText("GIF: Chai?")).toBeOnTheScreen();
});

it("queries more reports after a full page", async () => {
  await renderConsole({}, 50);

  await pressControl("button", "Load more");

  expect(watchCachedQuery.mock.lastCall?.[1].key).toBe("reports/open/100");
});

it("ignores accounts that arrive after those of a later request", async () => {
  await renderConsole();
  let resolveEarlierRequest: (accounts: ModeratedAccount[]) => void;
  callApi.mockReset().mockReturnValue(new Promise((resolve) => (resolveEarlierRequest = resolve)));
  act(() => deliverReports([buildReport({ id: "report-2", targetUserId: MIRA.id })]));
  await waitFor(() => expect(callApi).toHaveBeenCalled());
  callApi.mockResolvedValue([{ ...ACCOUNT, ...JON }]);
  act(() => deliverReports([buildReport({ id: "report-3", targetUserId: JON.id })]));
  await screen.findByText("Jon Okafor");

  await act(async () => resolveEarlierRequest([ACCOUNT]));

  expect(screen.getByText("Jon Okafor")).toBeOnTheScreen();
});

it("reinstates a banned account", async () => {
  callApi.mockResolvedValue([{ ...ACCOUNT, status: "banned" }]);
  await renderApp({
    services: { backend: { ...createTestServices().backend, callApi } },
    route: { name: "ModeratedAccount", params: { userId: MIRA.id } },
    user: { role: "moderator" },
  });

  await pressControl("button", "Reinstate");
  await pressControl("button", "Reinstate account");

  expect(callApi).toHaveBeenCalledWith("reinstateUser", { userId: MIRA.id });
});
