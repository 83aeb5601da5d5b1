import type { ExportJob } from "@quadmate/common/dataRights/exportJob";
import type { User } from "@quadmate/common/users/user";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createStore } from "zustand";
import { buildExportJob } from "../../../../dev/fixtures/buildExportJob";
import { buildTask } from "../../../../dev/fixtures/buildTask";
import { SUSPENSION } from "../../../../dev/fixtures/buildUser";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";

interface ScreenOptions {
  job?: Partial<ExportJob>;
  user?: Partial<User>;
  isOnline?: boolean;
  hasUnsyncedTask?: boolean;
}

async function renderScreen(name: "ExportData" | "DeleteData", options: ScreenOptions = {}) {
  const { job, user, isOnline = true } = options;
  const archiveFiles = {
    saveArchive: jest.fn().mockResolvedValue(true),
    shareArchive: jest.fn(),
    eraseDownloads: jest.fn(),
  };
  const session = await renderApp({
    route: { name },
    user,
    records: options.hasUnsyncedTask ? { tasks: { save: [buildTask()] } } : {},
    cachedQueries: { exportJobs: job ? [buildExportJob(job)] : [] },
    services: { archiveFiles, deviceState: createStore(() => ({ isOnline, isForeground: true })) },
  });
  return { session, archiveFiles, callApi: jest.spyOn(session.backend, "callApi") };
}

describe("Download my data", () => {
  it("queues an export with one tap", async () => {
    const { session, callApi } = await renderScreen("ExportData");

    await pressControl("button", "Prepare my copy");

    const { functionsUrl } = session.backend;
    await waitFor(() => expect(callApi).toHaveBeenCalledWith("requestExport", { functionsUrl }));
  });

  it("asks before exporting without a change that cannot sync", async () => {
    const { callApi } = await renderScreen("ExportData", { hasUnsyncedTask: true });

    await pressControl("button", "Prepare my copy");

    expect(await screen.findByText("1 change hasn’t synced")).toBeOnTheScreen();
    expect(callApi).not.toHaveBeenCalled();
  });

  it("offers no second request while a job is queued", async () => {
    await renderScreen("ExportData", { job: { state: "queued" } });

    expect(await screen.findByRole("button", { name: "Preparing…" })).toBeDisabled();
  });

  it("offers a retry after a failure", async () => {
    await renderScreen("ExportData", { job: { state: "failed" } });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
  });

  it("confirms a saved archive", async () => {
    await renderScreen("ExportData", { job: { state: "ready" } });

    await pressControl("button", "Save");

    expect(await screen.findByText("Your copy is saved.")).toBeOnTheScreen();
  });

  it("erases a shared download when the screen closes", async () => {
    const { archiveFiles } = await renderScreen("ExportData", { job: { state: "ready" } });
    await pressControl("button", "Share");
    archiveFiles.eraseDownloads.mockClear();

    screen.unmount();

    expect(archiveFiles.eraseDownloads).toHaveBeenCalled();
  });
});

describe("Delete my data", () => {
  const SUBMIT_LABEL = "Delete my account and data";

  async function submitConfirmation(text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), text);
    await pressControl("button", SUBMIT_LABEL);
  }

  it.each(["", "DELET", "yes"])("refuses the confirmation %j", async (text) => {
    const { callApi } = await renderScreen("DeleteData");

    await submitConfirmation(text);

    expect(await screen.findByText("Type the word DELETE to continue.")).toBeOnTheScreen();
    expect(callApi).not.toHaveBeenCalled();
  });

  it("accepts the word in any case and with surrounding spaces", async () => {
    const { callApi } = await renderScreen("DeleteData");

    await submitConfirmation("Delete ");

    expect(callApi).toHaveBeenCalledWith("deleteAccount", { confirmation: "DELETE" });
  });

  it("shows a failed request beside the button", async () => {
    await renderScreen("DeleteData");

    await submitConfirmation("DELETE");

    expect(await screen.findByRole("alert")).toHaveTextContent(/We can’t reach Quadmate/);
  });

  it("is unavailable offline", async () => {
    await renderScreen("DeleteData", { isOnline: false });

    expect(screen.getByRole("button", { name: SUBMIT_LABEL })).toBeDisabled();
  });

  it("tells a suspended user that the suspension continues", async () => {
    await renderScreen("DeleteData", { user: SUSPENSION });

    expect(screen.getByText(/Deleting doesn’t end your suspension/)).toBeOnTheScreen();
  });
});
