import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a control and flushes the promises that it starts, such as form validation. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  fireEvent.press(control);
  await act(() => Promise.resolve());
}
