const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/react-native-skia",
  "nanoevents",
];

const commonConfig = {
  moduleNameMapper: {
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Screen and adapter tests run once for each phone `platform`. */
function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.jsx", "<rootDir>/src/adapters/**/*.test.js"],
    testEnvironment: "<rootDir>/tests/support/CanvasKitEnvironment.js",
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpPlatform.js"],
  };
}

const logicProject = {
  ...commonConfig,
  displayName: "logic",
  testMatch: ["<rootDir>/**/*.test.js"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/adapters/"],
};

module.exports = {
  // The first render of a test file transforms the whole app when Jest's cache is cold.
  testTimeout: 180_000,
  projects: [logicProject, createPlatformProject("ios"), createPlatformProject("android")],
};
