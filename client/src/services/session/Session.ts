import type { User } from "@quadmate/common/users/user";
import type { StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../interfaces/AppServices";
import type { Backend } from "../backend/createBackend";
import type { Outbox } from "../outbox/Outbox";
import type { RecordStore } from "../records/RecordStore";
import type { AccountStorage } from "../storage/AccountStorage";
import type { SyncEngine } from "../sync/SyncEngine";

export interface SessionState {
  user: User;
  /** `unknown` until Firebase Auth has restored its token. Local data is readable in every state. */
  authStatus: "unknown" | "valid" | "expired";
  /** False while Firestore has not answered for several seconds. */
  isServerReachable: boolean;
  /** Set if loading removed an unreadable record or outbox item, until the user dismisses it. */
  hasCorruptionNotice: boolean;
}

/** Everything that belongs to the signed-in account. */
export interface Session {
  userId: string;
  state: StoreApi<SessionState>;
  services: AppServices;
  backend: Backend;
  storage: AccountStorage;
  records: RecordStore;
  sync: SyncEngine;
  outbox: Outbox;
  /** Run on a requested sign-out, while the token is still valid. A failure does not prevent it. */
  signOutTasks: Set<() => Promise<void>>;
  /** Run whenever the account leaves this device, to remove what it keeps outside `storage`. */
  eraseTasks: Set<() => Promise<void>>;
  stop(): void;
}
