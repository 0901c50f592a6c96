import { screen } from "expo-router/testing-library";

import { launchServices } from "../support/launchServices";
import {
  adjustSlider,
  advanceTime,
  applyChange,
  pressControl,
  renderScreens,
} from "../support/renderApp";

async function renderCalibration(defaultMode, prepareAdapters) {
  const app = await launchServices();
  app.services.settings.update({ onboardingDone: true, defaultMode });
  prepareAdapters?.(app.adapters);
  await renderScreens(app);
  await pressControl("Calibrate");
  await advanceTime(3);
  return app;
}

describe("earbud calibration", () => {
  test("offers desk mode when no earbuds are connected", async () => {
    await renderCalibration("earbud", ({ headMotion }) => headMotion.setConnected(false));
    expect(screen.getByText("Connect compatible earbuds")).toBeOnTheScreen();

    await pressControl("Use desk mode instead");

    expect(screen.getByText("Desk mode uses the camera")).toBeOnTheScreen();
  });

  test("continues once motion access is granted in the system settings", async () => {
    const { adapters } = await renderCalibration("earbud", ({ headMotion }) =>
      headMotion.setStatus("motionDenied"),
    );
    expect(screen.getByText("Motion access is off")).toBeOnTheScreen();

    adapters.headMotion.setStatus("available");
    await applyChange(adapters.appState.enterForeground);
    await advanceTime(1);

    expect(screen.getByRole("button", { name: "I’m ready" })).toBeEnabled();
  });

  test("names the cause when the user moves during the capture", async () => {
    await renderCalibration("earbud", ({ headMotion }) => headMotion.oscillatePitch(10));

    await pressControl("I’m ready");
    await advanceTime(9);

    expect(screen.getByText("You moved a little too much")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  test("tries the chosen threshold live", async () => {
    const { adapters } = await renderCalibration("earbud");
    await pressControl("I’m ready");
    await advanceTime(9);

    await adjustSlider("Nudge me past", "decrement");
    adapters.headMotion.setPitch(11.5);
    await advanceTime(5);

    expect(adapters.cuePlayer.tones.at(-1).name).toBe("nudge");
  });
});

describe("desk calibration", () => {
  test("says what the camera cannot see and does not keep", async () => {
    await renderCalibration("camera");

    await pressControl("Continue");

    expect(screen.getByText("The camera cannot see your lower back")).toBeOnTheScreen();
    expect(screen.getByText("Camera image is never shown or saved")).toBeOnTheScreen();
  });

  test("links to the system settings after the permission is denied", async () => {
    const { adapters } = await renderCalibration("camera", ({ depthPose }) =>
      depthPose.setPermissionAnswer("cameraDenied"),
    );

    await pressControl("Continue");
    await pressControl("Open Settings");

    expect(adapters.system.openedTargets).toEqual(["settings"]);
  });

  test("leaves earbud mode usable when the permission is denied", async () => {
    await renderCalibration("camera", ({ depthPose }) => depthPose.setStatus("cameraDenied"));

    await pressControl("Use earbuds instead");
    await advanceTime(1);

    expect(screen.getByRole("button", { name: "I’m ready" })).toBeEnabled();
  });

  test("starts a busy camera on a retry", async () => {
    const { adapters } = await renderCalibration("camera", ({ depthPose }) =>
      depthPose.setStartError("cameraBusy"),
    );
    await pressControl("Continue");
    expect(screen.getByText("The camera is busy")).toBeOnTheScreen();

    adapters.depthPose.setStartError(null);
    await pressControl("Try again");
    await advanceTime(1);

    expect(screen.getByText("Face in view")).toBeOnTheScreen();
  });

  test("gives a hint in words while the face cannot be seen", async () => {
    await renderCalibration("camera", ({ depthPose }) => depthPose.setHint("tooDark"));

    await pressControl("Continue");
    await advanceTime(1);

    expect(screen.getByText("Too dark. Add some light.")).toBeOnTheScreen();
  });

  test("stops the camera when the screen closes", async () => {
    const { adapters } = await renderCalibration("camera", ({ depthPose }) =>
      depthPose.setStatus("available"),
    );
    expect(adapters.depthPose.isRunning()).toBe(true);

    await pressControl("Back");

    expect(adapters.depthPose.isRunning()).toBe(false);
  });
});
