import { screen } from "expo-router/testing-library";

import { adjustSlider, pressControl, renderCalibratedApp } from "../support/renderApp";

const renderSettings = () => renderCalibratedApp({ initialUrl: "/settings" });

test("previews the tone at a new volume", async () => {
  const { adapters } = await renderSettings();

  await pressControl(/^Tone volume/);
  await adjustSlider("Volume", "increment");

  expect(adapters.cuePlayer.tones.at(-1)).toMatchObject({ name: "nudge", volume: 0.65 });
});

test("shows a changed threshold", async () => {
  await renderSettings();

  await pressControl(/^Threshold/);
  await adjustSlider("Earbuds", "increment");
  await pressControl("Close");

  expect(screen.getByText("Earbuds 13°")).toBeOnTheScreen();
});

test.each([
  [/^Nudge style/, /^Tap,/, { nudgeStyle: "tap" }],
  [/^Wait before nudging/, "20 s", { nudgeDelaySec: 20 }],
])("stores the choice for %s", async (rowName, optionName, expectedSettings) => {
  const { adapters } = await renderSettings();

  await pressControl(rowName);
  await pressControl(optionName, "radio");

  expect(JSON.parse(await adapters.storage.getItem("settings"))).toMatchObject(expectedSettings);
});

test("opens the system's language setting", async () => {
  const { adapters } = await renderSettings();

  await pressControl(/^Language, English/);

  expect(adapters.system.openedTargets).toEqual(["languageSettings"]);
});
