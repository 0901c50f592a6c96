// Metro bundles this source. Jest would take the CommonJS build, whose callbacks are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

require("./fakeClock").installFakeClock();

// By default a query notifies through a timer, which the fake clock would hold back.
require("@tanstack/react-query").notifyManager.setScheduler((notify) =>
  Promise.resolve().then(notify),
);
