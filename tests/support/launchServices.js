import { createServices } from "@/services/createServices";

import { advanceClock, cancelTimers } from "./fakeClock";
import { createFakeAdapters } from "../../dev/createFakeAdapters";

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

/**
 * Launches the app for a user who has finished onboarding and calibrated `mode`. `adapters`
 * replaces fakes, `isPaid` grants the annual plan, and `prepare(app)` runs last.
 */
export async function launchCalibratedApp({
  mode = "earbud",
  isPaid = false,
  adapters,
  prepare,
} = {}) {
  const app = await launchServices(adapters);
  await calibrateMode(app, mode);
  if (isPaid) app.adapters.billing.grantProduct("annual");
  await prepare?.(app);
  return app;
}

/** Kills `app` and launches it again with the fakes whose state outlives a process. */
export function relaunchApp(app, adapterOverrides) {
  const { billing, cloudSync, health, liveActivity, storage } = app.adapters;
  cancelTimers();
  return launchServices({ billing, cloudSync, health, liveActivity, storage, ...adapterOverrides });
}

export async function enterForeground({ adapters }) {
  adapters.appState.enterForeground();
  await advanceClock(0);
}

/** Returns the message key of the notice that is showing, or undefined. */
export function getNoticeKey({ services }) {
  return services.notices.store.getState().notice?.messageKey;
}
