import { signOut } from "firebase/auth";
import { disableNetwork } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildTerm } from "../../../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../../../dev/fixtures/createTestAccount";
import { auth } from "../../../../server/src/database/firebaseAdmin";
import { getUserReference } from "../../../../server/src/users/userDocuments";
import { generateEmail, requestCode, SIGN_UP_REQUEST } from "../../../../server/test/signUpClients";
import { createSignedOutClient } from "../../../../server/test/testClients";
import { waitUntil } from "../../../../server/test/waitUntil";
import { AccountController } from "./AccountController";

const TERM = buildTerm();
const controllers: AccountController[] = [];

afterEach(() => {
  jest.useRealTimers();
  for (const controller of controllers.splice(0)) controller.stop();
});

/** The services that the controller uses. `isOnline: false` keeps changes unsynced. */
function createDevice() {
  return {
    backend: createSignedOutClient(),
    keyValueStorage: new MemoryStorage(),
    deviceState: createStore(() => ({ isOnline: false, isForeground: true })),
  };
}

async function launchApp(device = createDevice()): Promise<AccountController> {
  const controller = new AccountController(device);
  controllers.push(controller);
  controller.start();
  await waitUntil(() => expect(controller.state.getState().status).not.toBe("loading"));
  return controller;
}

function getSession(controller: AccountController) {
  const state = controller.state.getState();
  if (state.status !== "signedIn") throw new Error(`status is ${state.status}, expected signedIn`);
  return state.session;
}

/** Signs a new account in and saves `TERM`, which stays unsynced. */
async function launchSignedInApp() {
  const account = await createTestAccount();
  const device = createDevice();
  const controller = await launchApp(device);
  await controller.signIn(account);
  const session = getSession(controller);
  session.records.saveRecord("terms", TERM);
  await session.records.flushWrites();
  return { account, device, controller, session };
}

async function launchExpiredApp() {
  const app = await launchSignedInApp();
  // The SDK does the same when its refresh token is rejected.
  await signOut(app.device.backend.auth);
  await waitUntil(() => expect(app.session.state.getState().authStatus).toBe("expired"));
  return app;
}

describe("signIn", () => {
  it("starts onboarding for a new address", async () => {
    const controller = await launchApp();
    const email = generateEmail();

    await controller.signIn({ email, code: await requestCode(email), newPassword: null });

    expect(controller.state.getState()).toEqual({ status: "onboarding", email });
  });

  it("gives one reason for a wrong password and an unknown address", async () => {
    const controller = await launchApp();

    for (const email of [(await createTestAccount()).email, generateEmail()]) {
      await expect(controller.signIn({ email, password: "incorrect" })).rejects.toMatchObject({
        reason: "credentialsIncorrect",
      });
    }
  });

  it("refuses an unverified account", async () => {
    const controller = await launchApp();
    const credentials = { email: generateEmail(), password: "a password" };
    await auth.createUser(credentials);

    await expect(controller.signIn(credentials)).rejects.toMatchObject({
      reason: "emailUnverified",
    });
  });

  it("refuses a banned account", async () => {
    const controller = await launchApp();
    const account = await createTestAccount({ status: "banned" });

    await expect(controller.signIn(account)).rejects.toMatchObject({ reason: "banned" });
  });

  it("times out after 15 seconds", async () => {
    const device = createDevice();
    const controller = await launchApp(device);
    jest.spyOn(device.backend, "callApi").mockReturnValue(new Promise(() => undefined));
    jest.useFakeTimers();

    const result = controller.signIn({ email: generateEmail(), code: "481907", newPassword: null });
    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ reason: "timeout" });
  });

  it("keeps the open session when the password changes", async () => {
    const { account, controller, session } = await launchSignedInApp();
    const code = await requestCode(account.email);

    await controller.signIn({ email: account.email, code, newPassword: "a new password" });

    expect(getSession(controller)).toBe(session);
    expect(session.state.getState().authStatus).toBe("valid");
  });
});

it("opens a new account without waiting for its first pull", async () => {
  const device = createDevice();
  const controller = await launchApp(device);
  const email = generateEmail();
  await controller.signIn({ email, code: await requestCode(email), newPassword: null });

  await device.backend.callApi("completeSignUp", SIGN_UP_REQUEST);

  await waitUntil(() => expect(getSession(controller).records.hasPulled("terms")).toBe(true));
});

describe("a restart", () => {
  it("opens the stored account with no network", async () => {
    const { device, controller } = await launchSignedInApp();
    controller.stop();
    await disableNetwork(device.backend.firestore);

    const restarted = await launchApp(device);

    expect(getSession(restarted).records.listRecords("terms")).toEqual([TERM]);
  });

  it("reports unreadable storage, and opens the account on retry", async () => {
    const { device, controller } = await launchExpiredApp();
    controller.stop();
    jest.spyOn(device.keyValueStorage, "getItem").mockRejectedValueOnce(new Error("I/O error"));

    const restarted = await launchApp(device);
    expect(restarted.state.getState()).toEqual({ status: "failed", cause: "storage" });

    restarted.start();
    await waitUntil(() =>
      expect(getSession(restarted).records.listRecords("terms")).toEqual([TERM]),
    );
  });
});

describe("an expired session", () => {
  it("resumes with its changes when the same account signs in", async () => {
    const { account, controller } = await launchExpiredApp();

    await controller.signIn(account);

    const { state, records } = getSession(controller);
    expect(state.getState().authStatus).toBe("valid");
    expect(records.listUnsyncedEntries()).toMatchObject([{ record: TERM }]);
  });

  it("is erased when another account signs in", async () => {
    const { account, device, controller } = await launchExpiredApp();

    await controller.signIn(await createTestAccount());

    expect(getSession(controller).records.listRecords("terms")).toEqual([]);
    expect(JSON.stringify([...device.keyValueStorage.values])).not.toContain(account.id);
  });

  it("keeps its data when a sign-in fails", async () => {
    const { account, controller } = await launchExpiredApp();

    await expect(controller.signIn({ ...account, password: "incorrect" })).rejects.toThrow();

    expect(getSession(controller).records.listRecords("terms")).toEqual([TERM]);
  });
});

describe("closing an account", () => {
  it("removes the token and every stored value on sign-out", async () => {
    const { device, controller } = await launchSignedInApp();

    await controller.signOut();

    expect(device.backend.auth.currentUser).toBeNull();
    expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it("signs out although a sign-out task fails", async () => {
    const { controller, session } = await launchSignedInApp();
    const failingTask = jest.fn().mockRejectedValue(new Error("task failed"));
    session.signOutTasks.add(failingTask);

    await controller.signOut();

    expect(failingTask).toHaveBeenCalledTimes(1);
    expect(controller.state.getState()).toEqual({ status: "signedOut", notice: null });
  });

  it.each(["banned", "deleted"])(
    "erases the account and gives a notice on status %s",
    async (status) => {
      const { account, device, controller } = await launchSignedInApp();

      await getUserReference(account.id).update({ status });

      await waitUntil(() => expect(controller.state.getState().status).toBe("signedOut"));
      expect(controller.state.getState()).toEqual({ status: "signedOut", notice: status });
      expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
    },
  );

  it("takes a removed user document for a deletion", async () => {
    const { account, controller } = await launchSignedInApp();

    await getUserReference(account.id).delete();

    await waitUntil(() => expect(controller.state.getState().status).toBe("signedOut"));
    expect(controller.state.getState()).toEqual({ status: "signedOut", notice: "deleted" });
  });
});

describe("a device whose token was revoked first", () => {
  it.each([
    ["banned", (reference) => reference.update({ status: "banned" })],
    ["deleted", (reference) => reference.delete()],
  ])("erases a %s account when it comes online", async (notice, closeAccount) => {
    const { account, device, controller } = await launchExpiredApp();
    await closeAccount(getUserReference(account.id));

    device.deviceState.setState({ isOnline: true });

    await waitUntil(() => expect(controller.state.getState().status).toBe("signedOut"));
    expect(controller.state.getState()).toEqual({ status: "signedOut", notice });
    expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
