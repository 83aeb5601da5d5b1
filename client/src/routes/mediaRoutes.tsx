import type { StackNavigationOptions } from "@react-navigation/stack";
import { PhotoViewerScreen } from "../screens/media/PhotoViewerScreen";
import { Stack } from "./stack";

export type MediaRouteParams = {
  PhotoViewer: { mediaUrl: string; width: number; height: number };
};

/** For full-screen photos, whose own drag gestures replace the back swipe. */
export const VIEWER_OPTIONS: StackNavigationOptions = { animation: "fade", gestureEnabled: false };

export const mediaRoutes = (
  <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={VIEWER_OPTIONS} />
);
