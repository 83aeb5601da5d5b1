import tokens from "@quadmate/common/theme/tokens.json";
import { act, render, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { View } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { listClassNames } from "./test/listClassNames";
import { compileTailwindCss, CONVERTER_OPTIONS } from "./test/nativeStyles";

const css = compileTailwindCss();
const { rules = {} } = cssToReactNativeRuntime(css, CONVERTER_OPTIONS);
const classNames = listClassNames();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, CONVERTER_OPTIONS);
});

it("finds the classes of props, template strings and constants", () => {
  expect(classNames).toEqual(expect.arrayContaining(["inset-0", "opacity-50", "bg-white/15"]));
});

it("compiles every class that the app uses", () => {
  expect(classNames.filter((className) => !rules[className])).toEqual([]);
});

it("uses no class that only browsers support", () => {
  expect(classNames.filter((className) => rules[className]?.warnings)).toEqual([]);
});

it("spaces in steps of 4 points", () => {
  render(<View testID="card" className="p-4" />);

  expect(screen.getByTestId("card")).toHaveStyle({ padding: 16 });
});

it("resolves a rotation to a native transform", () => {
  render(<View testID="card" className="-rotate-2" />);

  expect(screen.getByTestId("card").props.style.transform).toContainEqual({ rotate: "-2deg" });
});

it.each(["light", "dark"] as const)("resolves colours in the %s scheme", (scheme) => {
  render(<View testID="card" className="bg-surface" />);

  act(() => colorScheme.set(scheme));

  const expectedColor = tokens[scheme].surface.toLowerCase();
  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: expectedColor });
});
