import { randomUUID } from "node:crypto";
import { replaceLoneSurrogates } from "@quadmate/common/text/replaceLoneSurrogates";
import fc from "fast-check";
import { malformedTextArbitrary } from "../../dev/fixtures/malformedValues";
import { createSignedInClient } from "./testClients";

/** The valid paths of each function, to which requests add malformed parts. */
const PATHS_BY_FUNCTION = {
  handleApiRequest: [""],
  handleMediaRequest: ["/media/", `/media/${randomUUID()}`],
  handleExportRequest: ["/", `/job/${"0".repeat(64)}/`],
  handlePolicyRequest: ["/", "/privacy"],
  pair: ["", "/"],
};

const encodedTextArbitrary = malformedTextArbitrary.map((text) =>
  encodeURIComponent(replaceLoneSurrogates(text.slice(0, 200))).replaceAll(".", "_"),
);

const parametersArbitrary = fc
  .dictionary(
    fc.constantFrom(
      "kind",
      "conversationId",
      "collegeId",
      "asset",
      "code",
      "code[]",
      "intent",
      "view",
      "week",
    ),
    fc.oneof(fc.constantFrom("profile", "post", "conversation", "viewOnce"), encodedTextArbitrary),
    { maxKeys: 3 },
  )
  .map((values) =>
    Object.entries(values)
      .map((entry) => entry.join("="))
      .join("&"),
  );

const requestArbitrary = fc.record({
  method: fc.constantFrom("GET", "POST", "PUT", "DELETE"),
  pathSuffix: fc.oneof(fc.constant(""), encodedTextArbitrary),
  query: parametersArbitrary,
  headers: fc.record(
    {
      Authorization: encodedTextArbitrary.map((text) => `Bearer ${text}`),
      Cookie: encodedTextArbitrary.map((text) => `__session=${text}%`),
      Range: encodedTextArbitrary.map((text) => `bytes=${text}`),
      "User-Agent": encodedTextArbitrary,
    },
    { requiredKeys: [] },
  ),
  hasValidToken: fc.boolean(),
  content: fc.oneof(
    fc.record({
      type: fc.constant("application/x-www-form-urlencoded"),
      body: parametersArbitrary,
    }),
    fc.record({ type: fc.constantFrom("image/jpeg", "text/plain"), body: fc.uint8Array() }),
    fc.record({
      type: fc.constant("application/json"),
      body: fc.jsonValue({ maxDepth: 2 }).map((data) => JSON.stringify({ data })),
    }),
  ),
});

it.each(Object.entries(PATHS_BY_FUNCTION))(
  "%s answers malformed requests with no internal error",
  async (functionName, paths) => {
    const { auth, functionsUrl } = await createSignedInClient();
    const validToken = { Authorization: `Bearer ${await auth.currentUser?.getIdToken()}` };

    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      requestArbitrary,
      async (path, { method, pathSuffix, query, headers, hasValidToken, content }) => {
        const url = `${functionsUrl}/${functionName}${path}${path && pathSuffix}?${query}`;
        const response = await fetch(url, {
          method,
          headers: {
            ...headers,
            ...(hasValidToken && validToken),
            "Content-Type": content.type,
          },
          body: method === "GET" ? null : content.body,
          redirect: "manual",
        });
        await response.arrayBuffer();
        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  },
);
