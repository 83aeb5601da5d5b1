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
  function applyConnectivity() {
    const { isOnline, isForeground } = services.deviceState.getState();
    if (isOnline && state.getState().authStatus === "valid") {
      sync.resume({ shouldPull: isForeground });
      outbox.resume();
    } else {
      sync.pause();
      outbox.pause();
    }
  }

  const unsubscribeFromSession = state.subscribe(applyConnectivity);
  const unsubscribeFromDevice = services.deviceState.subscribe(applyConnectivity);
  return () => {
    unsubscribeFromSession();
    unsubscribeFromDevice();
  };
}

/** Loads the account's local data. It uses no network until `authStatus` becomes `valid`. */
export async function openSession(services: AppServices, user: User): Promise<Session> {
  const storage = new AccountStorage(services.keyValueStorage, user.id);
  const transport = createOutboxTransport(OUTBOX_HANDLERS, () => session);
  const [records, outbox] = await Promise.all([
    RecordStore.load(storage, services.appVersion),
    Outbox.load(storage, transport),
  ]);

  const session: Session = {
    userId: user.id,
    state: createStore<SessionState>(() => ({
      user,
      authStatus: "unknown",
      isServerReachable: true,
      hasCorruptionNotice:
        records.state.getState().hadCorruptValues || outbox.state.getState().hadCorruptValues,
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
