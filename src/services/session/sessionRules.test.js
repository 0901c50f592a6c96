import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import { launchRunningSession } from "../../../tests/support/sessionDriver";

installFakeClock();

test("a purchase lifts the limit of a running session", async () => {
  const { adapters, services } = await launchRunningSession();

  adapters.billing.grantProduct("annual");
  await advanceClock(320);

  expect(services.session.store.getState()).toMatchObject({ elapsedSec: 320, limitSec: null });
});

test("a changed threshold applies to a running session", async () => {
  const { adapters, services } = await launchRunningSession();

  await services.calibrations.setThreshold("earbud", 25);
  adapters.headMotion.setPitch(15);
  await advanceClock(10);

  expect(services.session.store.getState().isDrifting).toBe(false);
});

test("a threshold changed during a session survives its recalibration", async () => {
  const { services } = await launchRunningSession();
  await services.calibrations.setThreshold("earbud", 25);

  services.session.recalibrate();
  await advanceClock(10);

  expect(services.calibrations.store.getState().current).toMatchObject([{ thresholdDeg: 25 }]);
});

test("a changed nudge delay applies to a running session", async () => {
  const { adapters, services } = await launchRunningSession();

  services.settings.update({ nudgeDelaySec: 20 });
  adapters.headMotion.setPitch(20);
  await advanceClock(15);

  expect(adapters.cuePlayer.tones.at(-1).name).toBe("start");
});
