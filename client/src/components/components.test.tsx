import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, BackHandler, Platform, ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast from "react-native-toast-message";
import { pressControl } from "../../test/pressControl";
import { renderApp } from "../../test/renderApp";
import { configureAudioSession } from "../platform/media/configureAudioSession";
import { Button } from "./buttons/Button";
import { FieldError } from "./inputs/Field";
import { Screen } from "./layout/Screen";
import { ScrollContent } from "./layout/ScrollContent";
import { LoopingClip } from "./media/LoopingClip";
import { Sheet } from "./sheets/Sheet";
import { Text } from "./text/Text";

describe("with the keyboard open", () => {
  const KEYBOARD_HEIGHT = 300;

  beforeAll(() => {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((select) => select({ height: KEYBOARD_HEIGHT }));
  });

  it("keeps the caret above the screen's footer", async () => {
    await renderApp({
      element: (
        <Screen footer={<Text>Save</Text>}>
          <ScrollContent />
        </Screen>
      ),
    });

    fireEvent(screen.getByText("Save"), "layout", { nativeEvent: { layout: { height: 140 } } });

    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(140);
  });

  it("shows toasts above the keyboard", async () => {
    await renderApp({ element: <Screen /> });

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
  });
});

describe("a sheet", () => {
  function SheetButton({ depth }: { depth: number }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label={`Open sheet ${depth}`} onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Sheet title={`Sheet ${depth}`} onClose={() => setIsOpen(false)}>
            <SheetButton depth={depth + 1} />
          </Sheet>
        )}
      </>
    );
  }

  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const pressBackButton = () => act(() => void addBackListener.mock.lastCall[1]());

  beforeEach(async () => {
    await renderApp({ element: <SheetButton depth={1} /> });
    await pressControl("button", "Open sheet 1");
  });

  it("confines VoiceOver to itself", () => {
    expect(screen.getByLabelText("Sheet 1")).toHaveProp("accessibilityViewIsModal", true);
  });

  it("hides the screen behind it from TalkBack", () => {
    const hiddenView = screen.UNSAFE_getByProps({
      importantForAccessibility: "no-hide-descendants",
    });

    expect(hiddenView.findByProps({ label: "Open sheet 1" })).toBeDefined();
  });

  it("makes the screen accessible again when it closes", () => {
    pressBackButton();

    expect(screen.getByRole("button", { name: "Open sheet 1" })).toBeOnTheScreen();
  });

  it("stays open when the back button closes a sheet above it", async () => {
    await pressControl("button", "Open sheet 2");

    pressBackButton();

    expect(screen.getByRole("heading")).toHaveTextContent("Sheet 1");
  });
});

it("sets no line height on text that shrinks to fit", async () => {
  await renderApp({ element: <Text adjustsFontSizeToFit>Academics</Text> });

  expect(screen.getByText("Academics")).toHaveStyle({ fontSize: 16, lineHeight: undefined });
});

it("announces a field error on iOS, which has no live regions", async () => {
  await renderApp({ element: <FieldError message="Enter a name" /> });

  const expectedCalls = Platform.OS === "ios" ? [["Enter a name"]] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});

it.each([
  ["recording", 0],
  ["playback", 1],
] as const)("during %s a clip has %d video players", async (purpose, expectedCount) => {
  await renderApp({ element: <LoopingClip asset={1} isPlaying /> });

  await act(() => configureAudioSession(purpose));

  expect(screen.UNSAFE_queryAllByType("VideoView")).toHaveLength(expectedCount);
});
