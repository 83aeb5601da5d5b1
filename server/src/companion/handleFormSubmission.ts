import { ApiError } from "@quadmate/common/api/ApiError";
import { findShortCode } from "@quadmate/common/codes/findShortCode";
import { idSchema } from "@quadmate/common/validation/fieldSchemas";
import { getClientAddress } from "../api/getClientAddress";
import { sendPage } from "../pages/sendPage";
import { describeBrowser } from "../pairing/describeBrowser";
import { redeemPairingCode } from "../pairing/pairingCodes";
import { revokePairing } from "../pairing/removePairings";
import { writeSyncedRecords } from "../records/writeSyncedRecords";
import type { CompanionRequest } from "./companionRequest";
import { setTaskDone } from "./companionTasks";
import { loadTaskPage } from "./dashboardPages";
import { setSessionCookie } from "./sessionCookie";
import { parseTaskForm, type FormValues } from "./taskForm";
import { createViewContext } from "./viewContext";
import { createCodePage, type CodeError } from "./views/entryPages";

async function handleCodeEntry(
  { request, response, now, csrfToken }: CompanionRequest,
  values: FormValues,
): Promise<void> {
  const typedCode = values.code ?? "";
  const isPersistent = values.isPersistent !== undefined;

  function sendError(error: CodeError): void {
    response.status(error === "rateLimited" ? 429 : 422);
    sendPage(response, createCodePage({ csrfToken, typedCode, isPersistent, error }));
  }

  const code = findShortCode(typedCode);
  if (code === null) return sendError("malformed");

  try {
    const label = describeBrowser(request.get("user-agent") ?? "");
    const token = await redeemPairingCode(
      { code, label, isPersistent, ipAddress: getClientAddress(request) },
      now,
    );
    setSessionCookie(response, token, isPersistent);
    response.redirect(303, "?");
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    sendError(error.reason === "rateLimited" ? "rateLimited" : "notFound");
  }
}

async function handleUnpairing({ response, session }: CompanionRequest): Promise<void> {
  if (session) await revokePairing(session.user.id, session.device.id);
  response.redirect(303, session?.device.state === "pending" ? "?" : "?notice=ended");
}

async function handleTaskChange(
  { response, now, csrfToken, session }: CompanionRequest,
  values: FormValues,
): Promise<void> {
  if (session?.device.state !== "approved") {
    return sendPage(response.status(403), createCodePage({ csrfToken, notice: "ended" }));
  }
  const context = createViewContext(session, csrfToken, now);

  if (values.intent === "addTask") {
    const result = parseTaskForm(values, now, context.clock);
    if ("invalidFields" in result) {
      return sendPage(response.status(422), await loadTaskPage(context, result));
    }
    await writeSyncedRecords(session.user.id, "tasks", [result.task], now);
  } else {
    const taskId = idSchema.safeParse(values.taskId).data;
    if (taskId) await setTaskDone(session.user.id, taskId, values.done === "true", now);
  }
  sendPage(response, await loadTaskPage(context));
}

export async function handleFormSubmission(
  companionRequest: CompanionRequest,
  values: FormValues,
): Promise<void> {
  switch (values.intent) {
    case "pair":
      return handleCodeEntry(companionRequest, values);
    case "unpair":
      return handleUnpairing(companionRequest);
    case "addTask":
    case "setTaskDone":
      return handleTaskChange(companionRequest, values);
    default:
      companionRequest.response.sendStatus(400);
  }
}
