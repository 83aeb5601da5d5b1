import { buildPost } from "../../../dev/fixtures/buildPost";
import { mergeFeedPages } from "./mergeFeedPages";

const buildPage = (...ids: string[]) => ids.map((id) => buildPost({ id }));

it("lists a post once when pages overlap", () => {
  const posts = mergeFeedPages([buildPage("d", "c", "b"), buildPage("c", "b", "a")]);

  expect(posts.map(({ id }) => id)).toEqual(["d", "c", "b", "a"]);
});
