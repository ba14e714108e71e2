import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@shortbell/app/ui/configureStyles";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// Node warns about an AbortSignal with over 10 listeners. React Native has no such limit.
require("node:events").setMaxListeners(0);

// Only the native side is faked. The JavaScript of each Expo package runs unchanged.
const expoModulesCore = require("expo-modules-core");
const { nativeModules } = require("./nativeModules");
for (const name of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const requireDefaultMock = expoModulesCore[name];
  expoModulesCore[name] = (moduleName) =>
    moduleName in nativeModules ? nativeModules[moduleName] : requireDefaultMock(moduleName);
}
