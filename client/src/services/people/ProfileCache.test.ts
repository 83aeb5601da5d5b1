import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toProfile, type Profile } from "@quadmate/common/people/profile";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { AccountStorage } from "../storage/AccountStorage";
import { MAX_STORED_PROFILE_COUNT, PROFILE_TTL_MS, ProfileCache } from "./ProfileCache";

function buildProfile(id: string, displayName = "Mira Kapoor"): Profile {
  return toProfile(buildUser({ id, displayName }));
}

function setUpCache() {
  const storage = new AccountStorage(new MemoryStorage(), "user-1");
  const fetchProfile = jest.fn(async (id: string): Promise<Profile | null> => buildProfile(id));

  async function reopenCache(): Promise<ProfileCache> {
    await jest.runAllTimersAsync();
    fetchProfile.mockClear();
    return new ProfileCache(storage, fetchProfile);
  }

  return { cache: new ProfileCache(storage, fetchProfile), storage, fetchProfile, reopenCache };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("ProfileCache", () => {
  it("shares one read between concurrent requests", async () => {
    const { cache, fetchProfile } = setUpCache();

    await Promise.all([cache.loadProfile("mira"), cache.loadProfile("mira")]);

    expect(fetchProfile).toHaveBeenCalledTimes(1);
  });

  it("reads no fresh profile again after a restart", async () => {
    const { cache, fetchProfile, reopenCache } = setUpCache();
    await cache.loadProfile("mira");

    const profile = await (await reopenCache()).loadProfile("mira");

    expect(profile).toEqual(buildProfile("mira"));
    expect(fetchProfile).not.toHaveBeenCalled();
  });

  it("replaces an expired profile", async () => {
    const { cache, fetchProfile } = setUpCache();
    await cache.loadProfile("mira");
    fetchProfile.mockResolvedValue(buildProfile("mira", "Mira K"));
    jest.advanceTimersByTime(PROFILE_TTL_MS);

    expect(await cache.loadProfile("mira")).toMatchObject({ displayName: "Mira K" });
  });

  it("returns an expired profile while offline", async () => {
    const { cache, fetchProfile } = setUpCache();
    await cache.loadProfile("mira");
    fetchProfile.mockRejectedValue(new ApiError("unreachable", "offline"));
    jest.advanceTimersByTime(PROFILE_TTL_MS);

    expect(await cache.loadProfile("mira")).toEqual(buildProfile("mira"));
  });

  it("finds a profile that was missing a minute ago", async () => {
    const { cache, fetchProfile } = setUpCache();
    fetchProfile.mockResolvedValueOnce(null);
    await cache.loadProfile("mira");
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await cache.loadProfile("mira")).toEqual(buildProfile("mira"));
  });

  it("keeps the identity of an unchanged profile", async () => {
    const { cache } = setUpCache();
    const profile = await cache.loadProfile("mira");

    await cache.refreshProfile("mira");

    expect(await cache.loadProfile("mira")).toBe(profile);
  });

  it("drops the oldest profile from storage beyond the limit", async () => {
    const { cache, fetchProfile, reopenCache } = setUpCache();
    await cache.loadProfile("oldest");
    jest.advanceTimersByTime(MINUTE_MS);
    cache.addProfiles(
      Array.from({ length: MAX_STORED_PROFILE_COUNT }, (_, index) => buildProfile(`user-${index}`)),
    );

    const reopenedCache = await reopenCache();
    await reopenedCache.loadProfile("user-0");
    await reopenedCache.loadProfile("oldest");

    expect(fetchProfile.mock.calls).toEqual([["oldest"]]);
  });

  it("returns a profile that it cannot store", async () => {
    const { cache, storage } = setUpCache();
    jest.spyOn(storage, "writeValue").mockRejectedValue(new Error("storage is full"));

    expect(await cache.loadProfile("mira")).toEqual(buildProfile("mira"));
  });
});
