import { getLocalDate } from "@/domain/localDate";

import { advanceClock } from "./fakeClock";
import { launchCalibratedApp } from "./launchServices";

/** Starts a session and advances to the sample that passes its neutral check. */
export async function beginSession({ services }, mode = "earbud") {
  services.session.start(mode);
  await passNeutralCheck(services.session);
}

export async function passNeutralCheck(session) {
  while (session.store.getState().phase === "neutralCheck") await advanceClock(0.04);
}

/** Returns an app whose session has just begun. `options` are those of `launchCalibratedApp`. */
export async function launchRunningSession(options = {}) {
  const app = await launchCalibratedApp(options);
  await beginSession(app, options.mode);
  return app;
}

/** Stops the session and returns it as it was saved. */
export async function stopSession({ services }) {
  await services.session.stop();
  await advanceClock(0);
  return services.session.store.getState().savedSession;
}

/** Runs an earbud session for `durationSec` and returns it as it was saved. */
export async function runSession(app, durationSec) {
  await beginSession(app);
  await advanceClock(durationSec);
  return stopSession(app);
}

export async function listTodaySessions({ services }) {
  const [total] = await services.history.listDailyTotals(getLocalDate(Date.now()), 1);
  return total.sessions;
}
