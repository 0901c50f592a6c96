import { advanceClock, cancelTimers, installFakeClock } from "../../../tests/support/fakeClock";
import {
  createFaultyStorage,
  runWithFaultAtEveryWrite,
  STORAGE_FAULTS,
} from "../../../tests/support/faultyStorage";
import { calibrateMode, launchServices } from "../../../tests/support/launchServices";
import { beginSession, listTodaySessions } from "../../../tests/support/sessionDriver";

// More drifts than one checkpoint chunk holds.
const DRIFT_COUNT = 18;
const DRIFT_CYCLE_SEC = 7;
const DURATION_SEC = DRIFT_COUNT * DRIFT_CYCLE_SEC;

installFakeClock();

async function launchDriftingSession(storage, injectFault = () => {}) {
  const app = await launchServices({ storage });
  await calibrateMode(app, "camera");
  await beginSession(app, "camera");
  for (let index = 0; index < DRIFT_COUNT; index += 1) {
    if (index === 15) injectFault();
    app.adapters.headMotion.setPitch(20, 5);
    await advanceClock(DRIFT_CYCLE_SEC);
  }
  return app;
}

/** Ends the running process and starts a new one on what `storage` holds. */
function relaunchAfterKill(storage) {
  cancelTimers();
  return launchServices({ storage: createFaultyStorage(storage.values) });
}

async function expectOneSessionOf(app, durationSec) {
  const sessions = await listTodaySessions(app);
  expect(sessions).toHaveLength(1);
  expect(durationSec - sessions[0].durationSec).toBeLessThanOrEqual(5);
  const { driftEvents } = await app.services.history.findSession(sessions[0]);
  expect(driftEvents).toHaveLength(sessions[0].driftCount);
}

test("the launch after a kill saves the session as interrupted", async () => {
  const storage = createFaultyStorage();
  await launchDriftingSession(storage);

  const app = await relaunchAfterKill(storage);

  expect(await listTodaySessions(app)).toMatchObject([
    { endReason: "interrupted", driftCount: 18, durationSec: 126 },
  ]);
});

test("a saved session leaves no checkpoint behind", async () => {
  const storage = createFaultyStorage();
  const { services } = await launchDriftingSession(storage);

  await services.session.stop();

  expect([...storage.values.keys()].filter((key) => key.startsWith("checkpoint"))).toEqual([]);
});

describe.each(STORAGE_FAULTS)(
  "a %s at any write loses at most 5 s and duplicates nothing",
  (fault) => {
    test("while checkpointing and saving", () =>
      runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
        const setItem = jest.spyOn(storage, "setItem");
        const { services } = await launchDriftingSession(storage, injectFault);
        services.session.stop();
        await advanceClock(20);

        const [, lastAttempt] = setItem.mock.calls.findLast(([key]) =>
          key.startsWith("checkpoints/"),
        );
        const attemptedSec = Math.round(JSON.parse(lastAttempt).elapsedMs / 1000);
        await expectOneSessionOf(await relaunchAfterKill(storage), attemptedSec);
      }));

    test("while recovering", () =>
      runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
        await launchDriftingSession(storage);
        cancelTimers();
        injectFault();
        await launchServices({ storage });

        await expectOneSessionOf(await relaunchAfterKill(storage), DURATION_SEC);
      }));
  },
);
