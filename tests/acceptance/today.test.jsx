import { screen } from "expo-router/testing-library";

import { advanceTime, pressControl, renderCalibratedApp } from "../support/renderApp";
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
