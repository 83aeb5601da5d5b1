import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { playImpactHaptic, playSelectionHaptic } from "./haptics";

jest.mock("expo-haptics");

it("plays a light impact", () => {
  playImpactHaptic();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

it("plays the selection feedback", () => {
  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
