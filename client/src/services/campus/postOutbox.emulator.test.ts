import { randomUUID } from "node:crypto";
import { createSignedInClient } from "../../../../server/test/testClients";
import { waitUntil } from "../../../../server/test/waitUntil";
import { postHandler } from "./postOutbox";
import { createFeedQuery } from "./postQueries";

it("completes a send only after the feed has received the post", async () => {
  const source = { scope: "campus", collegeId: randomUUID() } as const;
  const { id: authorId, firestore } = await createSignedInClient({ collegeId: source.collegeId });
  const onPosts = jest.fn();
  const unsubscribe = createFeedQuery(firestore, source).subscribe(onPosts, jest.fn());
  await waitUntil(async () => expect(onPosts).toHaveBeenCalled());
  const payload = { ...source, authorId, kind: "vibe", text: "Hello", attachment: null };

  await postHandler.sendItem({ id: randomUUID(), payload }, { backend: { firestore } });
  unsubscribe();

  expect(onPosts.mock.lastCall[0]).toMatchObject([{ text: "Hello" }]);
});
