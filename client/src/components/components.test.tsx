import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, BackHandler, Platform, ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { pressControl } from "../../test/pressControl";
import { renderApp } from "../../test/renderApp";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { configureAudioSession } from "../platform/media/configureAudioSession";
import { Stack } from "../routes/stack";
import { Button } from "./buttons/Button";
import { FieldError } from "./inputs/Field";
import { TextField } from "./inputs/TextField";
import { Screen } from "./layout/Screen";
import { ScrollContent } from "./layout/ScrollContent";
import { LoopingClip } from "./media/LoopingClip";
import { Sheet } from "./sheets/Sheet";
import { Text } from "./text/Text";

function setHeight(element, height: number) {
  fireEvent(element, "layout", { nativeEvent: { layout: { height } } });
}

function getToastFrame() {
  return screen.UNSAFE_getByType(Toast).parent;
}

describe("when another screen opens", () => {
  let navigation;

  function renderFirstScreen(element) {
    return renderApp({
      element: (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs">
            {(props) => {
              navigation = props.navigation;
              return element;
            }}
          </Stack.Screen>
          <Stack.Screen name="Settings" component={Screen} />
        </Stack.Navigator>
      ),
    });
  }

  it("leaves no room under toasts for the previous screen's footer", async () => {
    await renderFirstScreen(<Screen footer={<Text>Save</Text>} />);
    setHeight(screen.getByText("Save"), 76);

    act(() => navigation.navigate("Settings"));

    expect(getToastFrame()).toHaveStyle({ bottom: 0 });
  });

  it("hides the previous screen's sheet", async () => {
    await renderFirstScreen(<Sheet title="Rename" onClose={jest.fn()} />);
    const sheet = screen.getByLabelText("Rename");

    act(() => navigation.navigate("Settings"));

    expect(sheet).not.toBeOnTheScreen();
  });
});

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

    setHeight(screen.getByText("Save"), 140);

    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(140);
  });

  it("shows toasts above the keyboard", async () => {
    await renderApp({ element: <Screen /> });

    expect(getToastFrame()).toHaveStyle({ bottom: KEYBOARD_HEIGHT });
  });

  it("shows toasts above the screen's footer", async () => {
    await renderApp({ element: <Screen footer={<Text>Save</Text>} /> });

    setHeight(screen.getByText("Save"), 76);

    expect(getToastFrame()).toHaveStyle({ bottom: KEYBOARD_HEIGHT + 76 });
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

it("clears a field's error when an edit to another field resolves it", async () => {
  const schema = z
    .object({ start: z.string(), end: z.string() })
    .refine(({ start, end }) => start < end, { path: ["end"], error: "Ends too early" });
  function RangeForm() {
    const form = useSchemaForm(schema, { start: "3", end: "2" });
    return (
      <>
        <TextField control={form.control} name="start" label="Start" />
        <TextField control={form.control} name="end" label="End" />
        <Button label="Save" onPress={form.handleSubmit(jest.fn())} />
      </>
    );
  }
  await renderApp({ element: <RangeForm /> });
  await pressControl("button", "Save");
  const error = screen.getByText("Ends too early");

  await act(async () => fireEvent.changeText(screen.getByLabelText("Start"), "1"));

  expect(error).not.toBeOnTheScreen();
});

it("sets no line height on text that shrinks to fit", async () => {
  await renderApp({ element: <Text adjustsFontSizeToFit>Academics</Text> });

  expect(screen.getByText("Academics")).toHaveStyle({ fontSize: 16, lineHeight: undefined });
});

it("announces a field error on iOS, which has no live regions", async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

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
