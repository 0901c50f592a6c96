import { createServices } from "@/services/createServices";

import { createFakeAdapters } from "../../dev/createFakeAdapters";

/** Friday 8 January 2027, 09:00 local time. */
export const TEST_START_TIME = new Date(2027, 0, 8, 9);

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ["nextTick", "queueMicrotask"] });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}

export function advanceClock(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

/** Starts the services on fakes, without any screen. Needs the fake clock. */
export async function launchServices(adapterOverrides) {
  const adapters = createFakeAdapters(adapterOverrides);
  const services = createServices(adapters);
  await advanceClock(0);
  return { adapters, services };
}

/** Completes onboarding and calibrates `mode` at the fake head's current angle. */
export async function calibrateMode({ adapters, services }, mode) {
  adapters.depthPose.setStatus("available");
  services.settings.update({ onboardingDone: true });
  services.calibrationFlow.open(mode);
  services.calibrationFlow.startCapture();
  await advanceClock(9);
  services.calibrationFlow.save();
  services.calibrationFlow.close();
  await advanceClock(0);
}

/** Starts a session and advances to the sample that passes its neutral check. */
export async function beginSession({ services }, mode = "earbud") {
  services.session.start(mode);
  await passNeutralCheck(services.session);
}

export async function passNeutralCheck(session) {
  while (session.store.getState().phase === "neutralCheck") await advanceClock(0.04);
}
