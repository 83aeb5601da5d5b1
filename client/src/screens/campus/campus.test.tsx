import { DAY_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { toProfile } from "@quadmate/common/people/profile";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildPost } from "../../../../dev/fixtures/buildPost";
import { buildUser, TEST_COLLEGE } from "../../../../dev/fixtures/buildUser";
import { renderApp } from "../../../test/renderApp";
import { publishPost } from "../../services/campus/postOutbox";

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

it("counts text in the code units that the rules count", async () => {
  await renderApp({ route: COMPOSER_ROUTE });

  await act(async () => fireEvent.changeText(screen.getByLabelText("Your vibe"), "कि😀"));

  expect(screen.getByText("4 / 280")).toBeOnTheScreen();
});

it("queues a vibe for the campus by default", async () => {
  const { outbox } = await renderApp({ route: COMPOSER_ROUTE });

  fireEvent.changeText(screen.getByLabelText("Your vibe"), " Hello ");
  pressButton("Post");
  await screen.findByText("Waiting to send");

  expect(outbox.state.getState().items).toMatchObject([
    { payload: { scope: "campus", text: "Hello" } },
  ]);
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
