import { screen } from "expo-router/testing-library";

import { createFakeStorage, createMemoryStorage } from "../../dev/fakeStorage";
import { launchServices } from "../support/launchServices";
import {
  adjustSlider,
  advanceTime,
  pressControl,
  renderCalibratedApp,
  renderScreens,
  startCheckIn,
} from "../support/renderApp";
import { runSession } from "../support/sessionDriver";

const recordCheckIn = (app) => runSession(app, 120);

describe("Today", () => {
  test("opens the Summary of a listed session", async () => {
    await renderCalibratedApp({ prepare: recordCheckIn });

    await pressControl(/2 min, 0 drifts, 100%/);

    expect(screen.getByText(/You held tall for 2 min/)).toBeOnTheScreen();
  });

  test("rolls over at midnight while open", async () => {
    await renderCalibratedApp({ prepare: recordCheckIn });

    await advanceTime(15 * 3600);

    expect(screen.getByText("Saturday 9 January")).toBeOnTheScreen();
    expect(screen.getByText("0 check-ins")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start check-in" })).toBeEnabled();
  });

  test("leads to Calibration for a mode that has none", async () => {
    await renderCalibratedApp();

    await pressControl("Desk", "radio");
    await pressControl("Calibrate");

    expect(screen.getByText("Stand your phone up")).toBeOnTheScreen();
  });
});

describe("a deep link", () => {
  test("to the session starts nothing", async () => {
    const { adapters } = await renderCalibratedApp({ initialUrl: "/session" });

    expect(screen).toHavePathname("/");
    expect(adapters.headMotion.isRunning()).toBe(false);
  });

  test("to an unknown Summary says so", async () => {
    await renderCalibratedApp({ initialUrl: "/summary/nonsense/unknown" });

    expect(screen.getByText("Check-in not found")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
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
});

describe("storage faults", () => {
  async function stopSessionWithFault(setFault) {
    const app = await renderCalibratedApp();
    await startCheckIn(app);
    await advanceTime(20);
    setFault(app.adapters.storage, true);
    await pressControl("Stop");
    setFault(app.adapters.storage, false);
    return app;
  }

  test.each([
    ["full", (storage, isOn) => storage.setFull(isOn), /^Not saved yet/],
    ["unreadable", (storage, isOn) => storage.setUnreadable(isOn), "Your check-in isn’t saved yet"],
  ])("a save to %s storage is shown as failed and can be retried", async (_, setFault, message) => {
    const { adapters } = await stopSessionWithFault(setFault);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressControl("Try again");

    expect(screen.queryByText(message)).toBeNull();
    expect(await adapters.storage.getItem("sessions/2027-01")).toContain('"durationSec":20');
  });

  test("start-up can be retried after a read failure", async () => {
    const storage = createFakeStorage();
    storage.setUnreadable(true);
    await renderScreens(await launchServices({ storage }));

    storage.setUnreadable(false);
    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
  });

  test("data of a newer format is left untouched", async () => {
    const values = new Map([
      ["format", '{"version":2}'],
      ["settings", "unknown"],
    ]);

    await renderScreens(await launchServices({ storage: createMemoryStorage(values) }));

    expect(screen.getByText("Update Aplomb to continue")).toBeOnTheScreen();
    expect([...values.values()]).toEqual(['{"version":2}', "unknown"]);
  });
});

test("a screen that crashes offers a way back to Today", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const { services } = await renderCalibratedApp({ prepare: recordCheckIn });
  services.history.findSession = async () => ({ session: null });
  await pressControl(/2 min, 0 drifts/);

  await pressControl("Back to Today");
  consoleError.mockRestore();

  expect(screen.getByText("held tall today")).toBeOnTheScreen();
});
