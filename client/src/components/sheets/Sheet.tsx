import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useServices } from "../../providers/ServicesProvider";
import { Text } from "../text/Text";
import { useSheetRegistration } from "./SheetHost";

export const IsInSheetContext = createContext(false);
/** `footerComponent` takes no props of ours, and a new component would remount its content. */
const FooterContext = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  message?: string;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** Set to false when the content has drag gestures of its own. */
  isDraggable?: boolean;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet, open while mounted. `children` render in a portal, one commit after their
 * parent: keep the state of a text input inside the sheet, as `TextField` does.
 */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  // A notification can open another screen, which the sheet must not cover.
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet({ title, message, onClose, ...props }: PropsWithChildren<SheetProps>) {
  useSheetRegistration();
  const { backHandler } = useServices();
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
    const subscription = backHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [backHandler]);

  const footer = props.footer ? (
    <View
      className="gap-2 bg-background px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 16 }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {props.footer}
    </View>
  ) : null;

  return (
    <Portal>
      <View
        // The portal sets no keys, so a new sheet would reuse the closed one that it replaces.
        key={sheetId}
        role="dialog"
        aria-modal
        // A native `View` ignores `aria-modal`.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <FooterContext value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={insets.top + 24}
            enablePanDownToClose
            enableContentPanningGesture={props.isDraggable ?? true}
            keyboardBlurBehavior="restore"
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={SheetFooter}
            onClose={onClose}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              // The system scrolls the caret into this view, which must then end above the footer.
              style={{ marginBottom: footer && isKeyboardVisible ? footerHeight : 0 }}
            >
              <View
                className="gap-3 px-4"
                style={{ paddingBottom: footer ? footerHeight : insets.bottom + 16 }}
              >
                <View className="gap-1 px-1">
                  <Text role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {message !== undefined && <Text color="text-muted">{message}</Text>}
                </View>
                <IsInSheetContext value>{props.children}</IsInSheetContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </View>
    </Portal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("actions.dismissSheet")}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-hero border-t border-border bg-background" />;
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function SheetHandle() {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-text-muted opacity-40" />
    </View>
  );
}
