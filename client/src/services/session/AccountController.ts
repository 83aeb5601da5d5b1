import { userSchema, type User } from "@quadmate/common/users/user";
import { onIdTokenChanged, signOut, type User as AuthUser } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../interfaces/AppServices";
import { awaitResponse } from "../backend/awaitResponse";
import { AccountStorage } from "../storage/AccountStorage";
import { getDeviceKey } from "../storage/storageKeys";
import { openSession } from "./openSession";
import type { Session } from "./Session";
import { watchUser } from "./userDocument";

const ACTIVE_USER_ID_KEY = getDeviceKey("activeUserId");
const USER_KEY = "user";
const SIGN_OUT_TASK_TIMEOUT_MS = 3000;

export type SignOutNotice = "banned" | "deleted";

export type AccountState =
  | { status: "loading" }
  | { status: "failed"; cause: "storage" | "network" }
  | { status: "signedOut"; notice: SignOutNotice | null }
  | { status: "onboarding"; email: string; isEmailVerified: boolean }
  | { status: "signedIn"; session: Session };

/** Decides which account is open, from this device's storage first and Firebase Auth second. */
export class AccountController {
  readonly state = createStore<AccountState>(() => ({ status: "loading" }));
  private session: Session | null = null;
  private transitions = Promise.resolve();
  private stopAuthListener?: () => void;
  private stopUserListener?: () => void;

  constructor(private readonly services: AppServices) {}

  /** Also serves as the retry after status `failed`. */
  start(): void {
    this.stop();
    this.setState({ status: "loading" });
    void this.enqueueTransition(() => this.restoreStoredAccount());
    this.stopAuthListener = onIdTokenChanged(this.services.backend.auth, (authUser) => {
      void this.enqueueTransition(() => this.handleAuthUser(authUser));
    });
  }

  stop(): void {
    this.stopAuthListener?.();
    this.stopUserListener?.();
    this.session?.stop();
    this.session = null;
  }

  /** Signs out and removes the account's data from this device, unsynced changes included. */
  signOut(notice: SignOutNotice | null = null): Promise<void> {
    return this.enqueueTransition(async () => {
      const tasks = [...(this.session?.signOutTasks ?? [])];
      await Promise.allSettled(tasks.map((run) => awaitResponse(run(), SIGN_OUT_TASK_TIMEOUT_MS)));
      await this.closeAccount(notice);
    });
  }

  private setState(state: AccountState): void {
    this.state.setState(state, true);
  }

  /** Transitions await storage, so they run one at a time. */
  private enqueueTransition(transition: () => Promise<void>): Promise<void> {
    this.transitions = this.transitions
      .then(transition)
      .catch(() => this.setState({ status: "failed", cause: "storage" }));
    return this.transitions;
  }

  private async restoreStoredAccount(): Promise<void> {
    const { keyValueStorage } = this.services;
    const userId = await keyValueStorage.getItem(ACTIVE_USER_ID_KEY);
    if (!userId) return;
    const user = await new AccountStorage(keyValueStorage, userId).readValue(USER_KEY, userSchema);
    if (user) await this.openAccount(user);
  }

  private async openAccount(user: User): Promise<Session> {
    this.session = await openSession(this.services, user);
    this.setState({ status: "signedIn", session: this.session });
    return this.session;
  }

  private async handleAuthUser(authUser: AuthUser | null): Promise<void> {
    if (!authUser) {
      this.stopUserListener?.();
      if (this.session) this.session.state.setState({ authStatus: "expired" });
      else if (this.state.getState().status !== "signedOut") {
        this.setState({ status: "signedOut", notice: null });
      }
      return;
    }

    const activeUserId = await this.services.keyValueStorage.getItem(ACTIVE_USER_ID_KEY);
    if ((this.session?.userId ?? activeUserId ?? authUser.uid) !== authUser.uid) {
      this.setState({ status: "loading" });
      await this.eraseActiveAccount();
    }

    const isTokenRefresh = this.session?.state.getState().authStatus === "valid";
    if (isTokenRefresh) return;
    this.session?.state.setState({ authStatus: "valid" });
    this.stopUserListener?.();
    this.stopUserListener = watchUser(this.services.backend.firestore, authUser.uid, {
      onUser: (user) => void this.enqueueTransition(() => this.handleUser(authUser, user)),
      onUnreachable: () => this.handleUnreachable(),
    });
  }

  private handleUnreachable(): void {
    if (this.session) this.session.state.setState({ isServerReachable: false });
    else if (this.state.getState().status !== "onboarding") {
      this.setState({ status: "failed", cause: "network" });
    }
  }

  private async handleUser(authUser: AuthUser, user: User | null): Promise<void> {
    if (this.services.backend.auth.currentUser?.uid !== authUser.uid) return;
    if (user?.status === "banned") return this.closeAccount("banned");
    if (user?.status === "deleted" || (!user && this.session)) return this.closeAccount("deleted");
    if (!user) {
      const { email, emailVerified } = authUser;
      this.setState({ status: "onboarding", email: email ?? "", isEmailVerified: emailVerified });
      return;
    }

    const session = this.session ?? (await this.openAccount(user));
    session.state.setState({ user, authStatus: "valid", isServerReachable: true });
    // If storage is full the session still works, and the record store reports the condition.
    await Promise.allSettled([
      this.services.keyValueStorage.setItem(ACTIVE_USER_ID_KEY, user.id),
      session.storage.writeValue(USER_KEY, user),
    ]);
  }

  private async closeAccount(notice: SignOutNotice | null): Promise<void> {
    this.stopUserListener?.();
    await signOut(this.services.backend.auth);
    await this.eraseActiveAccount();
    this.setState({ status: "signedOut", notice });
  }

  private async eraseActiveAccount(): Promise<void> {
    const { keyValueStorage } = this.services;
    const { session } = this;
    this.session = null;

    if (session) {
      session.stop();
      await Promise.allSettled([...session.eraseTasks].map((run) => run()));
      await session.storage.eraseAccount();
    } else {
      const userId = await keyValueStorage.getItem(ACTIVE_USER_ID_KEY);
      if (userId) await new AccountStorage(keyValueStorage, userId).eraseAccount();
    }
    await keyValueStorage.removeItem(ACTIVE_USER_ID_KEY);
  }
}
