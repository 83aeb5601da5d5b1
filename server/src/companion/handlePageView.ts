import { z } from "zod";
import { sendPage } from "../pages/sendPage";
import type { CompanionRequest } from "./companionRequest";
import { loadDashboardPage, loadTaskPage } from "./dashboardPages";
import { pageDateSchema } from "./taskForm";
import { createViewContext } from "./viewContext";
import { createApprovalPage, createCodePage } from "./views/entryPages";

/** An invalid parameter is ignored. */
const querySchema = z.object({
  view: z.enum(["state", "scan", "tasks"]).optional().catch(undefined),
  notice: z.enum(["declined", "ended"]).optional().catch(undefined),
  week: pageDateSchema.optional().catch(undefined),
});

export async function handlePageView({
  request,
  response,
  now,
  csrfToken,
  session,
}: CompanionRequest): Promise<void> {
  const { view, notice, week } = querySchema.parse(request.query);

  if (view === "state") {
    response
      .set("Cache-Control", "no-store")
      .type("text")
      .send(session?.device.state ?? "unpaired");
  } else if (!session) {
    sendPage(response, createCodePage({ csrfToken, notice, isScanning: view === "scan" }));
  } else if (session.device.state === "pending") {
    sendPage(response, createApprovalPage(session.device.label, csrfToken));
  } else if (view === "tasks") {
    sendPage(response, await loadTaskPage(createViewContext(session, csrfToken, now)));
  } else {
    sendPage(response, await loadDashboardPage(createViewContext(session, csrfToken, now), week));
  }
}
