import { buildPost } from "../../../dev/fixtures/buildPost";
import { DAY_MS } from "../dates/durations";
import { groupStories } from "./stories";

const stories = [
  buildPost({ id: "mira-2", authorId: "mira", createdAt: 30 }),
  buildPost({ id: "jon-1", authorId: "jon", createdAt: 20 }),
  buildPost({ id: "mira-1", authorId: "mira", createdAt: 10 }),
];
const listIds = (groups) => groups.map((group) => group.stories.map(({ id }) => id));

it("plays each author's stories oldest first", () => {
  expect(listIds(groupStories(stories, [], 40))).toEqual([["mira-1", "mira-2"], ["jon-1"]]);
});

it("moves an author whose stories are all seen to the end", () => {
  const groups = groupStories(stories, ["mira-1", "mira-2"], 40);

  expect(groups.map(({ authorId }) => authorId)).toEqual(["jon", "mira"]);
});

it("drops a story exactly 24 hours after it was created", () => {
  expect(listIds(groupStories(stories, [], DAY_MS + 20))).toEqual([["mira-2"]]);
});
