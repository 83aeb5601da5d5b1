import type { Post } from "@quadmate/common/campus/post";
import { DAY_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { toProfile } from "@quadmate/common/people/profile";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildPost } from "../../../../dev/fixtures/buildPost";
import { buildUser, TEST_COLLEGE } from "../../../../dev/fixtures/buildUser";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { publishPost } from "../../services/campus/postOutbox";
import * as cachedQueryModule from "../../services/queries/watchCachedQuery";

const { collegeId } = TEST_COLLEGE;
const CAMPUS_ROUTE = { name: "Tabs", params: { screen: "Campus" } };
const COMPOSER_ROUTE = { name: "PostComposer", params: { kind: "vibe" } };
const profiles = [
  { profile: toProfile(buildUser({ id: "author-1", displayName: "Mira" })), fetchedAt: Date.now() },
];

jest.useFakeTimers();

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it("shows the cached feed offline", async () => {
  await renderApp({
    route: CAMPUS_ROUTE,
    cachedQueries: { [`feed/${collegeId}`]: [buildPost({ text: "Cached vibe" })], profiles },
  });

  expect(await screen.findByText("Cached vibe")).toBeOnTheScreen();
});

describe("a live feed", () => {
  afterEach(() => jest.mocked(cachedQueryModule.watchCachedQuery).mockRestore());

  const FIRST_POST = buildPost({ id: "post-1", text: "First vibe", createdAt: 1 });
  const SECOND_POST = buildPost({ id: "post-2", text: "Second vibe", createdAt: 2 });

  /** Shows `FIRST_POST`. `deliverPosts` replaces the newest page, as the server would. */
  async function renderFeed() {
    let onPosts: (posts: Post[], isFromCache: boolean) => void;
    jest.spyOn(cachedQueryModule, "watchCachedQuery").mockImplementation((_, { key }, onData) => {
      if (key === `feed/${collegeId}`) onPosts = onData;
      return () => undefined;
    });
    const session = await renderApp({ route: CAMPUS_ROUTE });
    const deliverPosts = (posts: Post[]) => act(async () => onPosts(posts, false));
    await deliverPosts([FIRST_POST]);
    return { session, deliverPosts };
  }

  it("holds a new vibe behind the pill", async () => {
    const { deliverPosts } = await renderFeed();

    await deliverPosts([SECOND_POST, FIRST_POST]);

    expect(screen.getByText("1 new vibe")).toBeOnTheScreen();
    expect(screen.queryByText("Second vibe")).toBeNull();
  });

  it("shows new vibes at once when they replace the whole page", async () => {
    const { deliverPosts } = await renderFeed();

    await deliverPosts([SECOND_POST]);

    expect(screen.getByText("Second vibe")).toBeOnTheScreen();
  });

  it("reveals new vibes when the user posts", async () => {
    const { session, deliverPosts } = await renderFeed();
    await deliverPosts([SECOND_POST, FIRST_POST]);

    await act(() =>
      publishPost(session, { scope: "campus", kind: "vibe", text: "Hi", photo: null }),
    );

    expect(screen.getByText("Second vibe")).toBeOnTheScreen();
  });
});

it("counts text in the code units that the rules count", async () => {
  await renderApp({ route: COMPOSER_ROUTE });

  await act(async () => fireEvent.changeText(screen.getByLabelText("Your vibe"), "कि😀"));

  expect(screen.getByText("4 / 280")).toBeOnTheScreen();
});

it("queues a vibe for the campus by default", async () => {
  const { outbox } = await renderApp({ route: COMPOSER_ROUTE });

  fireEvent.changeText(screen.getByLabelText("Your vibe"), " Hello ");
  pressButton("Post to Campus");
  await screen.findByText("Waiting to send");

  expect(outbox.state.getState().items).toMatchObject([
    { payload: { scope: "campus", text: "Hello" } },
  ]);
});

it("cannot post while a picked photo is being resized", async () => {
  await renderApp({ route: COMPOSER_ROUTE, services: { pickPhoto: () => new Promise(() => {}) } });

  await pressControl("button", "Add a photo");
  await pressControl("button", "Choose from library");

  expect(screen.getByRole("button", { name: "Post to Campus" })).toBeDisabled();
});

it("shows the user's own status when nobody else is free", async () => {
  const statuses = [{ id: "user-1", collegeId, until: Date.now() + 30 * MINUTE_MS }];

  await renderApp({
    route: CAMPUS_ROUTE,
    cachedQueries: { [`freeStatuses/${collegeId}/10`]: statuses },
  });

  expect(await screen.findByText(/You’re free until/)).toBeOnTheScreen();
});

it("drops a person from Free now when their status expires", async () => {
  const statuses = [{ id: "author-1", collegeId, until: Date.now() + MINUTE_MS }];
  await renderApp({
    route: { name: "FreeNow" },
    cachedQueries: { [`freeStatuses/${collegeId}/100`]: statuses, profiles },
  });
  await screen.findByText("Mira");

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText("Mira")).toBeNull();
});

describe("the story viewer", () => {
  async function openStories(services = {}) {
    const session = await renderApp({ route: CAMPUS_ROUTE, services });
    for (const text of ["First story", "Second story"]) {
      await act(() => publishPost(session, { scope: "campus", kind: "story", text, photo: null }));
    }
    pressButton("New story by Asha Rao");
    await screen.findByText("First story");
  }

  it("advances after 7 seconds", async () => {
    await openStories();

    await advanceTime(7000);

    expect(screen.getByText("Second story")).toBeOnTheScreen();
  });

  it("pauses while it is held", async () => {
    await openStories();

    fireEvent(screen.getByRole("button", { name: "Next story" }), "longPress");
    await advanceTime(8000);

    expect(screen.getByText("First story")).toBeOnTheScreen();
  });

  it("waits for the user of a screen reader", async () => {
    await openStories({ useIsScreenReaderEnabled: () => true });

    await advanceTime(8000);

    expect(screen.getByText("First story")).toBeOnTheScreen();
  });

  it("closes when the story expires", async () => {
    await openStories();

    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(2000);

    expect(screen.queryByText(/(First|Second) story/)).toBeNull();
  });
});
