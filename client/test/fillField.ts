import { act, fireEvent, screen } from "@testing-library/react-native";

/** Replaces a field's text and flushes the promises that it starts, such as form validation. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(() => Promise.resolve());
}
