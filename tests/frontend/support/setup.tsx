import { configure } from "@testing-library/react-native";
import axios from "axios";

import "react-native-gesture-handler/jestSetup";

axios.defaults.adapter = "http";
axios.defaults.proxy = false;
configure({ asyncUtilTimeout: 30_000 });

// The app talks to a real server here, whose replies and events cannot arrive inside act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("was not wrapped in act")) logError(message, ...details);
};

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// Native views become host elements of the same name, which keep their props for a test to read or fire.
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polygon: "Polygon",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

// The server's address is known only once it has started; see `pointAppAt`.
jest.mock("@/lib/host", () => {
  process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1";
  return { __esModule: true, ...jest.requireActual("@/lib/host") };
});
