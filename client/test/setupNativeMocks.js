require("react-native-gesture-handler/jestSetup");

// Animations and lists update state from timers, which must not fire outside `act`.
jest.useFakeTimers();

// Silences deprecation notices that dependencies trigger on import.
jest.mock("react-native/Libraries/Utilities/warnOnce");
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  default: require("./BottomSheetMock").BottomSheetMock,
  BottomSheetFooter: ({ children }) => children,
}));

// FlashList renders no rows until it has measured itself.
jest.mock("@shopify/flash-list", () => ({
  ...jest.requireActual("@shopify/flash-list"),
  FlashList: require("react-native").FlatList,
}));

// jest-expo has no Android native module behind these two.
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
