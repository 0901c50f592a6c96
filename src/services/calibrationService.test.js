import { installFakeClock } from "../../tests/support/fakeClock";
import {
  calibrateMode,
  launchCalibratedApp,
  relaunchApp,
} from "../../tests/support/launchServices";

installFakeClock();

const listCalibrations = ({ services }) => services.calibrations.store.getState().current;

async function launchWithBothEarbuds() {
  const app = await launchCalibratedApp();
  app.adapters.headMotion.setEarbudSide("left");
  await calibrateMode(app, "earbud");
  return app;
}

test("keeps one active calibration for each mode", async () => {
  const app = await launchWithBothEarbuds();

  await calibrateMode(app, "camera");

  expect(listCalibrations(app)).toMatchObject([
    { earbudSide: "right", active: false },
    { earbudSide: "left", active: true },
    { mode: "camera", active: true },
  ]);
});

test("applies a new threshold to both earbuds", async () => {
  const app = await launchWithBothEarbuds();

  await app.services.calibrations.setThreshold("earbud", 20);

  expect(listCalibrations(app)).toMatchObject([
    { earbudSide: "right", thresholdDeg: 20, active: false },
    { earbudSide: "left", thresholdDeg: 20, active: true },
  ]);
});

test("keeps the previous calibration when the threshold changes", async () => {
  const app = await launchCalibratedApp();

  await app.services.calibrations.setThreshold("earbud", 20);

  const storedLines = (await app.adapters.storage.getItem("calibrations/2027-01")).split("\n");
  expect(storedLines.map((line) => JSON.parse(line).thresholdDeg)).toEqual([12, 20]);
});

test("reads a desk calibration back unchanged after a restart", async () => {
  const app = await launchCalibratedApp({ mode: "camera" });

  const restartedApp = await relaunchApp(app);

  expect(listCalibrations(restartedApp)).toEqual(JSON.parse(JSON.stringify(listCalibrations(app))));
});
