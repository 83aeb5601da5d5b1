import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderApp } from "../../test/renderApp";
import { DateTimeDialog } from "./DateTimeDialog";

const INITIAL_DATE = new Date(2027, 1, 8);
const PICKED_DATE = new Date(2027, 1, 10);
const BOUNDS = { minimumDate: new Date(2027, 0, 4), maximumDate: new Date(2027, 3, 30) };

const androidPicker = {
  getProps: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
  confirmDate: (date: Date) => androidPicker.getProps().onValueChange({}, date),
  dismissDialog: () => androidPicker.getProps().onDismiss(),
};
const iosPicker = {
  getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
  confirmDate(date: Date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  },
  dismissDialog: () => fireEvent(screen.getByLabelText("Due date"), "accessibilityEscape"),
};
const picker = Platform.OS === "android" ? androidPicker : iosPicker;

async function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderApp({
    element: (
      <DateTimeDialog
        mode="date"
        title="Due date"
        initialValue={INITIAL_DATE}
        {...BOUNDS}
        {...handlers}
      />
    ),
  });
  return handlers;
}

it("opens on the initial value, within the bounds", async () => {
  await renderDialog();

  expect(picker.getProps()).toMatchObject({ mode: "date", value: INITIAL_DATE, ...BOUNDS });
});

it("confirms the picked date", async () => {
  const { onConfirm } = await renderDialog();

  picker.confirmDate(PICKED_DATE);

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

it("cancels when it is dismissed", async () => {
  const { onCancel } = await renderDialog();

  picker.dismissDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
