import type { Post } from "@quadmate/common/campus/post";
import type { StackNavigationOptions } from "@react-navigation/stack";
import { FreeNowScreen } from "../screens/campus/FreeNowScreen";
import { PostComposerScreen } from "../screens/campus/PostComposerScreen";
import { StoryViewerScreen } from "../screens/campus/StoryViewerScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type CampusRouteParams = {
  FreeNow: undefined;
  PostComposer: { kind: Post["kind"] };
  StoryViewer: { authorIds: string[] };
};

/** A downward swipe that starts anywhere on the screen closes the viewer. */
const STORY_OPTIONS: StackNavigationOptions = {
  ...MODAL_OPTIONS,
  gestureEnabled: true,
  gestureDirection: "vertical",
  gestureResponseDistance: 2000,
};

export const campusRoutes = (
  <>
    <Stack.Screen name="FreeNow" component={FreeNowScreen} />
    <Stack.Screen name="PostComposer" component={PostComposerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="StoryViewer" component={StoryViewerScreen} options={STORY_OPTIONS} />
  </>
);
