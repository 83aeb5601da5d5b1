import { toProfile } from "@quadmate/common/people/profile";
import { applyEntryChange } from "@quadmate/common/splits/applyEntryChange";
import { useNavigation, type NavigationContainerRef } from "@react-navigation/native";
import { act } from "@testing-library/react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { buildConversation, buildMessage } from "../../../dev/fixtures/buildChats";
import { buildGrade } from "../../../dev/fixtures/buildGrade";
import {
  buildBill,
  buildBudget,
  buildExpense,
  buildSplitGroup,
} from "../../../dev/fixtures/buildMoney";
import { buildPost } from "../../../dev/fixtures/buildPost";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { buildUser } from "../../../dev/fixtures/buildUser";
import { compileTailwindCss, CONVERTER_OPTIONS } from "../../test/nativeStyles";
import { renderApp } from "../../test/renderApp";
import { SAMPLE_ROUTE_PARAMS } from "../../test/sampleRouteParams";
import { getStoryStore } from "../services/campus/storyStore";
import { createWindow } from "../services/chats/messageWindow";
import type { RouteParams } from "./routeParams";
import { SignedInNavigator } from "./SignedInNavigator";

const TAB_PARAMS = [
  { screen: "Academics", params: { pane: "timetable" } },
  { screen: "Academics", params: { pane: "attendance" } },
  { screen: "Academics", params: { pane: "tasks" } },
  { screen: "Academics", params: { pane: "grades" } },
  { screen: "Money", params: { pane: "budget" } },
  { screen: "Money", params: { pane: "splits" } },
  { screen: "Campus" },
  { screen: "Chats" },
];

const css = compileTailwindCss();
// React logs every error that a screen's error boundary catches.
const logError = jest.spyOn(console, "error");
let navigation: NavigationContainerRef<RouteParams>;

jest.useFakeTimers({ now: new Date(2027, 1, 8, 8) });

// NativeWind is inactive under Jest unless it is set up.
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, CONVERTER_OPTIONS);
});

afterEach(() => logError.mockClear());

function ObservedNavigator() {
  navigation = useNavigation();
  return <SignedInNavigator />;
}

async function openRoute(name: string, params: object | undefined) {
  const group = applyEntryChange(buildSplitGroup(), null, buildBill());
  const session = await renderApp({
    element: <ObservedNavigator />,
    user: { role: "moderator" },
    records: {
      terms: { save: [buildTerm()] },
      subjects: { save: [buildSubject()] },
      classSlots: { save: [buildSlot()] },
      attendanceMarks: { save: [buildMark()] },
      tasks: { save: [buildTask()] },
      courseGrades: { save: [buildGrade()] },
      budgets: { save: [buildBudget()] },
      expenses: { save: [buildExpense()] },
    },
    cachedQueries: {
      conversations: [
        buildConversation({
          type: "group",
          name: "Flat 4B",
          ownerId: "user-1",
          memberIds: ["user-1", "user-2"],
        }),
      ],
      "messages/conversation-1": createWindow([buildMessage({ senderId: "user-2" })]),
      splitGroups: [group],
      [`splitEntries/${group.id}`]: [buildBill()],
      profiles: [{ profile: toProfile(buildUser({ id: "user-2" })), fetchedAt: Date.now() }],
    },
  });
  const story = buildPost({ kind: "story", authorId: "user-2", createdAt: Date.now() });
  getStoryStore(session).setState({ stories: [story] });

  act(() => navigation.navigate(name, params));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it.each(Object.entries(SAMPLE_ROUTE_PARAMS))(
  "renders %s with native styles",
  async (name, params) => {
    await openRoute(name, params);

    expect(navigation.getRootState().routes.at(-1).name).toBe(name);
    expect(logError).not.toHaveBeenCalled();
  },
);

it.each(TAB_PARAMS)("renders the tab %j with native styles", async (params) => {
  await openRoute("Tabs", params);

  expect(navigation.getCurrentRoute().name).toBe(params.screen);
  expect(logError).not.toHaveBeenCalled();
});
