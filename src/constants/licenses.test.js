import { readFileSync } from "node:fs";

import { LICENSED_WORKS } from "./licenses";

test.each([
  ["jakarta", "@expo-google-fonts/plus-jakarta-sans/LICENSE_FONT"],
  ["plexArabic", "@expo-google-fonts/ibm-plex-sans-arabic/LICENSE_FONT"],
  ["ionicons", "@expo/vector-icons/LICENSE"],
])("%s carries the copyright lines of %s", (workId, licensePath) => {
  const installedLines = readFileSync(require.resolve(licensePath), "utf8").match(
    /^Copyright .*\d{4}.*/gm,
  );

  const { copyrights } = LICENSED_WORKS.find(({ id }) => id === workId);

  expect(copyrights).toEqual(expect.arrayContaining(installedLines));
});
