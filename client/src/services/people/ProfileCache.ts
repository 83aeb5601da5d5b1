import { DAY_MS, SECOND_MS } from "@quadmate/common/dates/durations";
import { profileSchema, type Profile } from "@quadmate/common/people/profile";
import { dequal } from "dequal/lite";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { RetryingTask } from "../retry/RetryingTask";
import { createSessionResource } from "../session/createSessionResource";
import type { AccountStorage } from "../storage/AccountStorage";
import { fetchProfile } from "./fetchProfile";

const STORAGE_KEY = "cache/profiles";
export const MAX_STORED_PROFILE_COUNT = 250;
export const PROFILE_TTL_MS = DAY_MS;
/** Short, because the profile of a new account appears a moment after the account. */
const MISSING_PROFILE_TTL_MS = 10 * SECOND_MS;

const storedEntriesSchema = z.array(z.object({ profile: profileSchema, fetchedAt: z.number() }));

interface CacheEntry {
  /** Null if the account does not exist. */
  profile: Profile | null;
  fetchedAt: number;
}

function isFresh({ profile, fetchedAt }: CacheEntry): boolean {
  return Math.abs(Date.now() - fetchedAt) < (profile ? PROFILE_TTL_MS : MISSING_PROFILE_TTL_MS);
}

/** Other users' profiles, stored on the device. A storage failure only causes more reads. */
export class ProfileCache {
  readonly state = createStore<ReadonlyMap<string, CacheEntry>>(() => new Map());
  private readonly activeFetches = new Map<string, Promise<void>>();
  private readonly storeTask = new RetryingTask(() => this.storeEntries().catch(() => undefined));
  private readonly restoration: Promise<void>;

  constructor(
    private readonly storage: AccountStorage,
    private readonly fetchRemoteProfile: (userId: string) => Promise<Profile | null>,
  ) {
    this.restoration = this.restoreEntries().catch(() => undefined);
  }

  /** Fetches the profile unless it is fresh. After a failed fetch it resolves to the stale one. */
  async loadProfile(userId: string): Promise<Profile | null> {
    await this.restoration;
    const entry = this.state.getState().get(userId);
    if (!entry || !isFresh(entry)) await this.refreshProfile(userId).catch(() => undefined);
    return this.state.getState().get(userId)?.profile ?? null;
  }

  /** Fetches the profile even if it is fresh. Concurrent calls share one read. */
  refreshProfile(userId: string): Promise<void> {
    const activeFetch =
      this.activeFetches.get(userId) ??
      this.fetchRemoteProfile(userId)
        .then((profile) => this.setProfiles([[userId, profile]]))
        .finally(() => this.activeFetches.delete(userId));
    this.activeFetches.set(userId, activeFetch);
    return activeFetch;
  }

  /** Keeps profiles that the server has just returned, such as search results. */
  addProfiles(profiles: readonly Profile[]): void {
    this.setProfiles(profiles.map((profile) => [profile.id, profile]));
  }

  private setProfiles(pairs: [string, Profile | null][]): void {
    const entries = new Map(this.state.getState());
    for (const [userId, profile] of pairs) {
      // An unchanged profile keeps its identity, so that the rows showing it do not render again.
      const previous = entries.get(userId)?.profile ?? null;
      entries.set(userId, {
        profile: dequal(previous, profile) ? previous : profile,
        fetchedAt: Date.now(),
      });
    }
    this.state.setState(entries, true);
    void this.storeTask.requestRun();
  }

  private async restoreEntries(): Promise<void> {
    const storedEntries = (await this.storage.readValue(STORAGE_KEY, storedEntriesSchema)) ?? [];
    const storedPairs = storedEntries.map((entry) => [entry.profile.id, entry] as const);
    this.state.setState(new Map([...storedPairs, ...this.state.getState()]), true);
  }

  private async storeEntries(): Promise<void> {
    await this.restoration;
    const newestEntries = [...this.state.getState().values()]
      .filter((entry) => entry.profile !== null)
      .sort((left, right) => right.fetchedAt - left.fetchedAt)
      .slice(0, MAX_STORED_PROFILE_COUNT);
    await this.storage.writeValue(STORAGE_KEY, newestEntries);
  }
}

export const getProfileCache = createSessionResource(
  (session) => new ProfileCache(session.storage, (userId) => fetchProfile(session, userId)),
);
