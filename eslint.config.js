const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** A layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "state", "services", "repositories", "domain"];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePath(layer),
  from: LAYERS.slice(0, index + 1).map(getSourcePath),
}));

/** These directories are outside the layers, and import no layer except domain/. */
const SHARED_DIRECTORIES = ["adapters", "constants", "i18n", "styles", "utils"];

const sharedZones = [
  {
    target: SHARED_DIRECTORIES.map(getSourcePath),
    from: LAYERS.filter((layer) => layer !== "domain").map(getSourcePath),
  },
  // These would bring React Native into domain/.
  { target: "./src/domain", from: ["./src/styles", "./src/utils/navigation.js"] },
];

const injectionZones = [
  { target: ["./src", "./index.js"], from: ["./dev", "./tests", "./scripts"] },
  { target: ["./src/!(adapters)/**", "./src/*.jsx"], from: "./src/adapters" },
];

const ADAPTER_LIBRARIES = [
  "@kingstinct/react-native-healthkit",
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "expo-audio",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-localization",
  "expo-print",
  "expo-sharing",
  "expo-widgets",
  "react-native-fast-tflite",
  "react-native-health-connect",
  "react-native-vision-camera",
];

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_MESSAGE = "The app makes no network calls.";
const HERMES_MESSAGE = "Hermes does not implement it.";

const restrictedProperties = [
  ...[...NETWORK_GLOBALS, "sendBeacon", "downloadFileAsync", "uploadAsync"].map((property) => ({
    property,
    message: NETWORK_MESSAGE,
  })),
  { property: "toSorted", message: HERMES_MESSAGE },
  { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
  { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
  ...["RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "DurationFormat"].map(
    (property) => ({ object: "Intl", property, message: HERMES_MESSAGE }),
  ),
];

const networkImport = { name: "expo/fetch", message: NETWORK_MESSAGE };
const adapterImports = { group: ADAPTER_LIBRARIES, message: "Only src/adapters/ may import it." };
const TEST_FILES = ["**/*.test.{js,jsx}"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "ios", "android", "dev/public", "**/.expo", "test-results"]),
  expoConfig,
  {
    settings: {
      "import/external-module-folders": [path.join(__dirname, "node_modules")],
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "./jsconfig.json" } },
    },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["index.js", "src/**/*.{js,jsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...sharedZones, ...injectionZones] },
      ],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "__DEV__", message: "Development-only code belongs in dev/." },
      ],
      "no-restricted-imports": ["error", { paths: [networkImport], patterns: [adapterImports] }],
      "no-restricted-properties": ["error", ...restrictedProperties],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name=/^(margin|padding|border).*(Left|Right)/]",
          message: "Use Start or End, so that the layout mirrors in right-to-left.",
        },
        {
          selector:
            ":matches(JSXElement, JSXFragment) > :matches(JSXText[value=/\\w/], JSXExpressionContainer[expression.type='Literal'])",
          message: "Text goes through i18next and into Typography.",
        },
      ],
    },
  },
  {
    files: ["src/adapters/**"],
    rules: { "no-restricted-imports": ["error", networkImport] },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@react-native*"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name='now'], :matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]",
          message: "domain/ reads no clock: pass the time as a parameter.",
        },
        {
          selector: "CallExpression[callee.name=/^set(Timeout|Interval)$/]",
          message: "domain/ starts no timer: dispatch a tick from a service.",
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "tests/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "scripts/**", "plugins/**", "dev/copyCanvasKit.js"],
    languageOptions: { globals: globals.node },
  },
]);
