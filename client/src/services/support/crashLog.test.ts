import { MAX_CRASH_RECORD_COUNT } from "@quadmate/common/support/crashRecord";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { CRASH_LOG_KEY, eraseCrashRecords, listCrashRecords, recordCrash } from "./crashLog";

function createServices() {
  return { keyValueStorage: new MemoryStorage(), appVersion: "1.0.0" };
}

describe("crashLog", () => {
  it("does not store the error's message", async () => {
    const services = createServices();

    await recordCrash(services, new RangeError("see you at 6"), "Conversation");

    const storedText = await services.keyValueStorage.getItem(CRASH_LOG_KEY);
    expect(storedText).toContain("RangeError");
    expect(storedText).not.toContain("see you");
  });

  it("keeps the newest of many concurrent crashes", async () => {
    const services = createServices();
    const screenNames = Array.from({ length: 25 }, (_, index) => `Screen${index}`);

    await Promise.all(screenNames.map((name) => recordCrash(services, new Error(), name)));

    const records = await listCrashRecords(services.keyValueStorage);
    expect(records.map(({ screenName }) => screenName)).toEqual(
      screenNames.slice(-MAX_CRASH_RECORD_COUNT).reverse(),
    );
  });

  it("replaces a corrupt log", async () => {
    const services = createServices();
    await services.keyValueStorage.setItem(CRASH_LOG_KEY, "[{");

    await recordCrash(services, new Error(), null);

    expect(await listCrashRecords(services.keyValueStorage)).toHaveLength(1);
  });

  it("resolves when the storage is full", async () => {
    const services = createServices();
    jest.spyOn(services.keyValueStorage, "multiSet").mockRejectedValue(new Error("disk full"));

    await expect(recordCrash(services, new Error(), null)).resolves.toBeUndefined();
  });

  it("erases a record whose write is still pending", async () => {
    const services = createServices();
    const pendingWrite = recordCrash(services, new Error(), null);

    await Promise.all([eraseCrashRecords(services.keyValueStorage), pendingWrite]);

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
