import { screen } from "expo-router/testing-library";

import { createFakeStorage, createMemoryStorage } from "../../dev/fakeStorage";
import { launchServices } from "../support/launchServices";
import {
  advanceTime,
  pressControl,
  renderCalibratedApp,
  renderScreens,
  startCheckIn,
} from "../support/renderApp";
import { runSession } from "../support/sessionDriver";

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
  const { services } = await renderCalibratedApp({ prepare: (app) => runSession(app, 120) });
  services.history.findSession = async () => ({ session: null });
  await pressControl(/2 min, 0 drifts/);

  await pressControl("Back to Today");
  consoleError.mockRestore();

  expect(screen.getByText("held tall today")).toBeOnTheScreen();
});
