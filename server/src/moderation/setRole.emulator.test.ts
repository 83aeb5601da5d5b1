import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { getBackendEnvironment } from "../../../dev/backend/backendEnvironment";
import { TEST_PROFILE } from "../../../dev/backend/profiles";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { readAuditEntries } from "../../test/moderationRecords";
import { findUser } from "../users/userDocuments";
import { setRole } from "./setRole";

function runScript(...scriptArguments: string[]) {
  const scriptPath = path.join(__dirname, "../../scripts/setModerator.ts");
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", scriptPath, ...scriptArguments],
    {
      env: { ...process.env, ...getBackendEnvironment(TEST_PROFILE.ports) },
    },
  );
}

describe("the setModerator script", () => {
  it("grants the role by e-mail address", async () => {
    const { id, email } = await createTestAccount();

    await runScript("grant", email);

    expect((await findUser(id))?.role).toBe("moderator");
  });

  it("fails with its usage for an unknown command", async () => {
    await expect(runScript("promote", "asha@quadmate.test")).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("usage:"),
    });
  });
});

describe("setRole", () => {
  it("revokes the role", async () => {
    const { id } = await createTestAccount({ role: "moderator" });

    await setRole(id, "student", Date.now());

    expect((await findUser(id))?.role).toBe("student");
  });

  it("logs a repeated grant once", async () => {
    const { id } = await createTestAccount();

    await setRole(id, "moderator", Date.now());
    await setRole(id, "moderator", Date.now());

    expect(await readAuditEntries(id)).toMatchObject([{ action: "grantRole", moderatorId: null }]);
  });
});
