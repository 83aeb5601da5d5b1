import { RetryingTask } from "../retry/RetryingTask";
import type { Session } from "./Session";

/**
 * Firebase Auth drops a revoked token without saying why. This asks the server whether the account
 * was closed: now, and whenever the device comes online or the app opens. Returns the unsubscriber.
 */
export function watchAccountClosure(
  { backend, services, state }: Session,
  onClosure: (closure: "banned" | "deleted") => void,
): () => void {
  const task = new RetryingTask(async () => {
    if (!services.deviceState.getState().isOnline) return;
    const { id: userId, createdAt } = state.getState().user;
    const closure = await backend.callApi("findAccountClosure", { userId, createdAt });
    if (closure) onClosure(closure);
  });

  void task.requestRun();
  const unsubscribeFromDevice = services.deviceState.subscribe(() => void task.requestRun());
  return () => {
    unsubscribeFromDevice();
    task.stop();
  };
}
