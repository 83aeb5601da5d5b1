import { ApiError } from "@quadmate/common/api/ApiError";
import type { User } from "@quadmate/common/users/user";
import { onIdTokenChanged, signOut, type User as AuthUser } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../interfaces/AppServices";
import { authenticateUser, type Credentials } from "../account/authenticateUser";
import { awaitResponse } from "../backend/awaitResponse";
import {
  eraseActiveAccount,
  readActiveAccount,
  readActiveUserId,
  writeActiveAccount,
  type ActiveAccount,
} from "./activeAccount";
import { openSession } from "./openSession";
import type { Session } from "./Session";
import { settleTasks } from "./settleTasks";
import { watchUser } from "./userDocument";
import { watchAccountClosure } from "./watchAccountClosure";

export type SignOutNotice = "banned" | "deleted" | "underage" | "signUpExpired";

export type AccountState =
  | { status: "loading" }
  | { status: "failed"; cause: "storage" | "network" }
  | { status: "signedOut"; notice: SignOutNotice | null }
  | { status: "onboarding"; email: string }
  | { status: "signedIn"; email: string; session: Session };

/** Decides which account is open, from this device's storage first and Firebase Auth second. */
export class AccountController {
  readonly state = createStore<AccountState>(() => ({ status: "loading" }));
  private session: Session | null = null;
  private transitions = Promise.resolve();
  private stopAuthListener?: () => void;
  private stopUserListener?: () => void;
  private resolveSignIn?: () => void;

  constructor(private readonly services: AppServices) {}

  /** Also serves as the retry after status `failed`. */
  start(): void {
    this.stop();
    this.setState({ status: "loading" });
    void this.enqueueTransition(async () => {
      const account = await readActiveAccount(this.services.keyValueStorage);
      if (account) await this.openAccount(account);
      // Not reached if storage failed, so that unreadable data is not taken for no account.
      this.stopAuthListener = onIdTokenChanged(this.services.backend.auth, (authUser) => {
        void this.enqueueTransition(() => this.handleAuthUser(authUser));
      });
    });
  }

  stop(): void {
    void this.enqueueTransition(async () => {
      this.stopAuthListener?.();
      this.stopUserListener?.();
      await this.session?.records.flushWrites();
      this.session?.stop();
      this.session = null;
    });
  }

  /** Resolves once the account is open or onboarding has begun. Rejects with an `ApiError`. */
  async signIn(credentials: Credentials): Promise<void> {
    const stateChange = new Promise<void>((resolve) => (this.resolveSignIn = resolve));
    await awaitResponse(
      authenticateUser(this.services.backend, credentials).then(() => stateChange),
    );

    const state = this.state.getState();
    if (state.status === "signedOut") {
      const reason = state.notice === "banned" ? "banned" : "accountMissing";
      throw new ApiError(reason, `the account was closed with notice ${state.notice}`);
    }
  }

  /** Signs out and removes the account's data from this device, unsynced changes included. */
  signOut(notice: SignOutNotice | null = null): Promise<void> {
    return this.enqueueTransition(async () => {
      await settleTasks(this.session?.signOutTasks ?? []);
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

  private async openAccount({ user, email }: ActiveAccount): Promise<Session> {
    this.session = await openSession(this.services, user);
    const isNewAccount = this.state.getState().status === "onboarding";
    if (isNewAccount) this.session.records.markAllPulled();
    this.setState({ status: "signedIn", email, session: this.session });
    return this.session;
  }

  private async handleAuthUser(authUser: AuthUser | null): Promise<void> {
    if (!authUser?.emailVerified) return this.handleMissingToken();

    const { backend, keyValueStorage } = this.services;
    const activeUserId = this.session?.userId ?? (await readActiveUserId(keyValueStorage));
    if (activeUserId && activeUserId !== authUser.uid) {
      this.setState({ status: "loading" });
      await this.eraseLocalData();
    }

    const isTokenRefresh = this.session?.state.getState().authStatus === "valid";
    if (isTokenRefresh) return this.resolveSignIn?.();
    this.session?.state.setState({ authStatus: "valid" });
    this.stopUserListener?.();
    this.stopUserListener = watchUser(backend.firestore, authUser.uid, {
      onUser: async (user) => {
        await this.enqueueTransition(() => this.handleUser(authUser, user));
        this.resolveSignIn?.();
      },
      onUnreachable: () => this.handleUnreachable(),
    });
  }

  private handleMissingToken(): void {
    this.stopUserListener?.();
    if (this.session) this.expireSession(this.session);
    else if (this.state.getState().status !== "signedOut") {
      this.setState({ status: "signedOut", notice: null });
    }
  }

  /** Its data stays readable and its changes are kept, unless the account has been closed. */
  private expireSession(session: Session): void {
    session.state.setState({ authStatus: "expired" });
    this.stopUserListener = watchAccountClosure(session, (closure) => {
      void this.enqueueTransition(async () => {
        if (this.session === session) await this.closeAccount(closure);
      });
    });
  }

  private handleUnreachable(): void {
    if (this.session) this.session.state.setState({ isServerReachable: false });
    else if (this.state.getState().status !== "onboarding") {
      this.setState({ status: "failed", cause: "network" });
    }
  }

  private async handleUser(authUser: AuthUser, user: User | null): Promise<void> {
    const email = authUser.email ?? "";
    if (this.services.backend.auth.currentUser?.uid !== authUser.uid) return;
    if (user?.status === "banned") return this.closeAccount("banned");
    if (user?.status === "deleted" || (!user && this.session)) return this.closeAccount("deleted");
    if (!user) return this.setState({ status: "onboarding", email });

    const session = this.session ?? (await this.openAccount({ user, email }));
    session.state.setState({ user, authStatus: "valid", isServerReachable: true });
    // If storage is full the session still works, and the record store reports the condition.
    await Promise.allSettled([writeActiveAccount(this.services.keyValueStorage, { user, email })]);
  }

  private async closeAccount(notice: SignOutNotice | null): Promise<void> {
    this.stopUserListener?.();
    // Erased first: if the app is closed in between, the data is not left readable with no sign-in.
    await this.eraseLocalData();
    await signOut(this.services.backend.auth);
    this.setState({ status: "signedOut", notice });
  }

  private async eraseLocalData(): Promise<void> {
    const { session } = this;
    this.session = null;
    if (session) {
      session.stop();
      await settleTasks(session.eraseTasks);
      // Unlike `eraseActiveAccount`, this also drops the writes that are still in flight.
      await session.storage.eraseAccount();
    }
    await eraseActiveAccount(this.services.keyValueStorage);
  }
}
