import type { User } from "@quadmate/common/users/user";
import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../interfaces/AppServices";
import { createOutboxTransport } from "../outbox/createOutboxTransport";
import { Outbox } from "../outbox/Outbox";
import { OUTBOX_HANDLERS } from "../outbox/outboxHandlers";
import { RecordStore } from "../records/RecordStore";
import { AccountStorage } from "../storage/AccountStorage";
import { createFirestoreRecords } from "../sync/createFirestoreRecords";
import { SyncEngine } from "../sync/SyncEngine";
import type { Session, SessionState } from "./Session";

/** Runs sync and the outbox only while they can reach the server. Returns the unsubscriber. */
function followConnectivity({ state, services, sync, outbox }: Session): () => void {
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function applyConnectivity() {
    const { user, authStatus } = state.getState();
    const canConnect = services.deviceState.getState().isOnline && authStatus === "valid";
    const throttleDelayMs = user.throttledUntil - Date.now();

    if (canConnect) sync.resume();
    else sync.pause();

    if (canConnect && throttleDelayMs <= 0) outbox.resume();
    else outbox.pause();

    clearTimeout(throttleTimer);
    if (throttleDelayMs > 0) throttleTimer = setTimeout(applyConnectivity, throttleDelayMs);
  }

  const unsubscribeFromSession = state.subscribe(applyConnectivity);
  const unsubscribeFromDevice = services.deviceState.subscribe(applyConnectivity);
  return () => {
    unsubscribeFromSession();
    unsubscribeFromDevice();
    clearTimeout(throttleTimer);
  };
}

/** Loads the account's local data. It uses no network until `authStatus` becomes `valid`. */
export async function openSession(services: AppServices, user: User): Promise<Session> {
  const storage = new AccountStorage(services.keyValueStorage, user.id);
  const transport = createOutboxTransport(OUTBOX_HANDLERS, () => session);
  const [records, outbox] = await Promise.all([
    RecordStore.load(storage),
    Outbox.load(storage, transport),
  ]);

  const session: Session = {
    userId: user.id,
    state: createStore<SessionState>(() => ({
      user,
      authStatus: "unknown",
      isServerReachable: true,
    })),
    services,
    backend: services.backend,
    storage,
    records,
    sync: new SyncEngine(records, createFirestoreRecords(services.backend.firestore, user.id)),
    outbox,
    signOutTasks: new Set(),
    eraseTasks: new Set(),
    stop() {
      stopFollowingConnectivity();
      session.sync.stop();
      outbox.stop();
      records.stop();
    },
  };
  const stopFollowingConnectivity = followConnectivity(session);
  return session;
}
