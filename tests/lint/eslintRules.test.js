import { ESLint } from "eslint";

import projectConfig from "../../eslint.config";

// ESLint would load the file with import(), which Jest does not support.
const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: projectConfig });

/** Lints `code` as if it were a file in `directory`, and returns the ids of the violated rules. */
async function listViolations(code, directory) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${directory}/example.js` });
  return messages.map(({ ruleId }) => ruleId);
}

describe.each(["src/adapters", "src/components", "src/domain", "src/services"])(
  "network access in %s",
  (directory) => {
    test.each([
      ['fetch("/");', "no-restricted-globals"],
      ["new XMLHttpRequest();", "no-restricted-globals"],
      ['new WebSocket("/");', "no-restricted-globals"],
      ['globalThis.fetch("/");', "no-restricted-properties"],
      ['import "expo/fetch";', "no-restricted-imports"],
    ])("is rejected: %s", async (code, expectedRuleId) => {
      expect(await listViolations(code, directory)).toEqual([expectedRuleId]);
    });
  },
);

test.each([
  ["src/adapters", "../../dev/fakeHealth"],
  ["src/services", "../../dev/fakeHealth"],
  ["src/components", "@/adapters/system"],
  ["src/services", "@/components/common/Card"],
  ["src/adapters", "@/services/cueService"],
  ["src/utils", "@/services/cueService"],
  ["src/domain", "@/repositories/createRepositories"],
  ["src/domain", "@/utils/navigation"],
])("%s cannot import the module %s", async (directory, source) => {
  expect(await listViolations(`import "${source}";`, directory)).toEqual([
    "import/no-restricted-paths",
  ]);
});

test.each([
  ["src/components", "expo-audio"],
  ["src/services", "expo-file-system/legacy"],
  ["src/domain", "react"],
])("%s cannot import the library %s", async (directory, source) => {
  expect(await listViolations(`import "${source}";`, directory)).toEqual(["no-restricted-imports"]);
});

test.each([
  ["src/services", "@/domain/allowance"],
  ["src/adapters", "expo-audio"],
])("%s can import %s", async (directory, source) => {
  expect(await listViolations(`import "${source}";`, directory)).toEqual([]);
});

test.each(["Date.now();", "new Date();", "performance.now();", "setTimeout(() => {});"])(
  "src/domain cannot use the clock: %s",
  async (code) => {
    expect(await listViolations(code, "src/domain")).toEqual(["no-restricted-syntax"]);
  },
);
