import { policyNameSchema } from "@quadmate/common/support/policyName";
import { SERVER_SETTINGS } from "../../../dev/backend/backendEnvironment";
import { createSignedOutClient } from "../../test/testClients";
import { createPolicyPage } from "./createPolicyPage";

function fetchPage(pageName: string): Promise<Response> {
  return fetch(`${createSignedOutClient().functionsUrl}/handlePolicyRequest/${pageName}`);
}

describe("handlePolicyRequest", () => {
  it.each(policyNameSchema.options)("names the configured operator in %s", async (policyName) => {
    const markup = await (await fetchPage(policyName)).text();

    expect(markup).toContain(SERVER_SETTINGS.OPERATOR_NAME);
    expect(markup).toContain(`mailto:${SERVER_SETTINGS.OPERATOR_EMAIL}`);
  });

  it.each(["", "cookies", "constructor"])("responds to %j with 404", async (pageName) => {
    expect((await fetchPage(pageName)).status).toBe(404);
  });

  it("escapes the operator's name", () => {
    const { body } = createPolicyPage("terms", { name: "<b>Quad</b>", email: "a@example.com" });

    expect(body.markup).not.toContain("<b>");
  });
});
