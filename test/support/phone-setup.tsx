// Replaces the libraries whose views need a native runtime.
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// Expo Router's testing library installs the same mock, so the missing exports are added to it.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  css: { create: (styles) => styles },
  useReducedMotion: () => true,
}));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock("react-native-enriched-markdown", () => require("react-native-enriched-markdown/jest"));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

jest.mock("@legendapp/list/react-native", () => ({
  LegendList: require("../fakes/fake-legend-list").FakeLegendList,
}));
