import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import type { Size } from "./mediaGeometry";
import { useZoomGesture } from "./useZoomGesture";

interface ZoomableViewProps {
  /** Gives the aspect ratio of the image in `children`. */
  contentSize: Size;
  /** Called after a vertical swipe while not zoomed in. */
  onDismiss?: () => void;
}

/** Fills the window. */
export function ZoomableView({ contentSize, ...props }: PropsWithChildren<ZoomableViewProps>) {
  const viewport = useWindowDimensions();
  const { gesture, animatedStyle } = useZoomGesture(contentSize, viewport, props.onDismiss);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1, pointerEvents: "none" }, animatedStyle]}>
          {props.children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
