import { buildMessage } from "../../../dev/fixtures/buildChats";
import { toMessagePreview } from "./conversation";

it("truncates a preview without splitting an emoji", () => {
  const preview = toMessagePreview(buildMessage({ body: `a${"🎉".repeat(200)}` }));

  expect(preview.body).toBe(`a${"🎉".repeat(119)}`);
});
