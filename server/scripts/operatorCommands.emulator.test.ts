import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { getBackendEnvironment } from "../../dev/backend/backendEnvironment";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { readArchive } from "../../dev/fixtures/readArchive";
import { findUser, getUserReference } from "../src/users/userDocuments";
import { fetchStatus, getMediaLink } from "../test/dataRightsClients";
import { uploadMedia } from "../test/mediaClients";
import { createSignedInClient } from "../test/testClients";
import { waitUntil } from "../test/waitUntil";

function runScript(fileName: string, scriptArguments: string[]) {
  const nodeArguments = ["--import", "tsx", path.join(__dirname, fileName), ...scriptArguments];
  const env = { ...process.env, ...getBackendEnvironment(TEST_PROFILE.ports) };
  return promisify(execFile)(process.execPath, nodeArguments, { env });
}

describe("setModerator", () => {
  it("grants the role", async () => {
    const { id, email } = await createTestAccount();

    await runScript("setModerator.ts", ["grant", email]);

    expect(await findUser(id)).toMatchObject({ role: "moderator" });
  });

  it("fails with its usage when an argument is missing", async () => {
    await expect(runScript("setModerator.ts", ["grant"])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("usage:"),
    });
  });
});

describe("manageUserData", () => {
  it("exports a banned user's data with working links", async () => {
    const client = await createSignedInClient();
    await uploadMedia(client, { kind: "profile" });
    await getUserReference(client.id).update({ status: "banned" });
    const functionsUrl = `${client.functionsUrl}/`;
    const outputFile = path.join(TEST_PROFILE.runDirectory, "operator-export.zip");

    await runScript("manageUserData.ts", ["export", client.email, functionsUrl, outputFile]);

    const archive = readArchive(await readFile(outputFile));
    expect(await fetchStatus(getMediaLink(archive))).toBe(200);
  });

  it("deletes a banned user's account", async () => {
    const { id, email } = await createTestAccount({ status: "banned" });

    await runScript("manageUserData.ts", ["delete", email]);

    await waitUntil(async () => expect(await findUser(id)).toBeNull());
  });
});
