import { act, renderHookAsync } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

it("reports a screen reader that is already on", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  const { result } = await renderHookAsync(useIsScreenReaderEnabled);

  expect(result.current).toBe(true);
});

it("reports a screen reader that is turned on later", async () => {
  const { result } = await renderHookAsync(useIsScreenReaderEnabled);

  act(() => jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall[1](true));

  expect(result.current).toBe(true);
});
