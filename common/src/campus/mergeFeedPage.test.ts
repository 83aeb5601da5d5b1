import { buildPost } from "../../../dev/fixtures/buildPost";
import { mergeFeedPage } from "./mergeFeedPage";

const posts = Array.from({ length: 100 }, (_, index) => buildPost({ id: `post-${index}` }));

it("keeps the posts that new ones push out of the live page", () => {
  expect(mergeFeedPage(posts.slice(0, 30), posts.slice(5, 65))).toEqual(posts.slice(0, 65));
});

it("omits a post that was removed from the live page", () => {
  expect(mergeFeedPage(posts.slice(1, 31), posts.slice(0, 60))).toEqual(posts.slice(1, 60));
});

it("drops loaded posts that would follow a gap", () => {
  expect(mergeFeedPage(posts.slice(0, 30), posts.slice(40, 100))).toEqual(posts.slice(0, 30));
});
