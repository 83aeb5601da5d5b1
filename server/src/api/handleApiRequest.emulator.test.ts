import { randomUUID } from "node:crypto";
import { OPERATION_NAMES, OPERATIONS } from "@quadmate/common/api/operations";
import fc from "fast-check";
import { toApiError } from "../../../client/src/services/backend/apiErrors";
import { getFailureMessage } from "../../../client/src/translations/getErrorMessage";
import { createTestConversation, createTestMessage } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestSplitGroup } from "../../../dev/fixtures/createTestSplitGroup";
import { createMutationArbitrary } from "../../../dev/fixtures/malformedValues";
import { buildRequests } from "../../test/buildRequests";
import { createSignedInClient, createSignedOutClient } from "../../test/testClients";
import { conversations } from "../chats/chatDocuments";
import { queryUserBugReports } from "../support/bugReports";
import { handleApiRequest } from "./handleApiRequest";

const RUN_COUNT = Number(process.env.MUTATION_RUN_COUNT ?? 30);
const PUBLIC_OPERATIONS = ["requestSignInCode", "verifySignInCode", "findAccountClosure"];

/** Resolves to the reason of the refusal, or to `accepted`. */
function getOutcome(response: Promise<unknown>): Promise<string> {
  return response.then(
    () => "accepted",
    (error) => toApiError(error).reason,
  );
}

/** A refusal is clear if it is not an internal error and the app has words for it. */
function expectClearOutcome(reason: string) {
  // The app shows `underage` as a sign-out notice.
  if (["accepted", "underage"].includes(reason)) return;
  expect(["serverError", "unreachable", "timeout"]).not.toContain(reason);
  expect([reason, getFailureMessage({ reason, params: { count: 2 } })]).not.toContain(
    getFailureMessage({ reason: "unexpected", params: {} }),
  );
}

function createModerator() {
  return createSignedInClient({ role: "moderator", collegeId: randomUUID() });
}

describe("a well-formed request with unknown ids", () => {
  let moderator;

  beforeAll(async () => {
    moderator = await createModerator();
  });

  it.each(OPERATION_NAMES)("to %s has a clear outcome", async (operation) => {
    const { callApi } = operation === "deleteAccount" ? await createModerator() : moderator;
    const request = buildRequests()[operation];

    expect(OPERATIONS[operation].request.safeParse(request).error).toBeUndefined();
    expectClearOutcome(await getOutcome(callApi(operation, request)));
  });

  it.each(OPERATION_NAMES.filter((name) => !PUBLIC_OPERATIONS.includes(name)))(
    "to %s is refused without a token",
    async (operation) => {
      const response = createSignedOutClient().callApi(operation, buildRequests()[operation]);

      expect(await getOutcome(response)).toBe("unauthenticated");
    },
  );
});

describe("a request with one malformed part", () => {
  let callerId;
  let validRequests;

  beforeAll(async () => {
    const collegeId = randomUUID();
    const caller = await createTestAccount({ role: "moderator", collegeId });
    const friend = await createTestAccount({ collegeId });
    const conversation = await createTestConversation({
      type: "group",
      name: "Flat 4B",
      ownerId: caller.id,
      memberIds: [caller.id, friend.id],
    });
    const group = await createTestSplitGroup(caller.user, { guestNames: ["Ravi"] });
    callerId = caller.id;
    validRequests = buildRequests({
      userId: friend.id,
      conversationId: conversation.id,
      messageId: (await createTestMessage(conversation.id, { senderId: caller.id })).id,
      groupId: group.groupId,
      participantId: group.getParticipantId(caller.id),
      guestId: group.getParticipantId("Ravi"),
      code: await group.createInviteCode(),
    });
  });

  it.each(OPERATION_NAMES)("to %s has a clear outcome", async (operation) => {
    const requestArbitrary = createMutationArbitrary(validRequests[operation]);

    const property = fc.asyncProperty(requestArbitrary, async (request) => {
      // `run` calls the function in this process, which is many times faster than over HTTP.
      const response = handleApiRequest.run({
        data: { operation, request },
        auth: { token: { uid: callerId } },
        rawRequest: { get: () => callerId },
      });
      expectClearOutcome(await getOutcome(response));
    });

    await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
  });
});

it.each(["unknownOperation", "constructor", ""])("refuses the operation name %j", async (name) => {
  expect(await getOutcome(createSignedOutClient().callApi(name, {}))).toBe("invalidRequest");
});

it("stores half of an emoji as a replacement character", async () => {
  const { id, callApi } = await createSignedInClient();
  const { submitBugReport } = buildRequests();

  await callApi("submitBugReport", {
    ...submitBugReport,
    screenshotUrl: null,
    systemVersion: "a\ud800",
  });

  const { docs } = await queryUserBugReports(id).get();
  expect(docs.map((report) => report.get("systemVersion"))).toEqual(["a\ufffd"]);
});

it("reports an exception in a handler as serverError", async () => {
  const { callApi } = await createSignedInClient();
  const corruptConversation = await conversations.add({ type: "unknown" });

  const response = callApi("leaveGroupChat", { conversationId: corruptConversation.id });

  expect(await getOutcome(response)).toBe("serverError");
});
