import { createFakeHealth } from "../../dev/fakeHealth";
import { advanceClock, installFakeClock } from "../../tests/support/fakeClock";
import {
  createFaultyStorage,
  runWithFaultAtEveryWrite,
  STORAGE_FAULTS,
} from "../../tests/support/faultyStorage";
import {
  enterForeground,
  getNoticeKey,
  launchCalibratedApp,
  launchServices,
  relaunchApp,
} from "../../tests/support/launchServices";
import { beginSession, runSession, stopSession } from "../../tests/support/sessionDriver";

installFakeClock();

const createPendingPromise = () => new Promise(() => {});
const isEnabled = ({ services }) => services.settings.store.getState().healthEnabled;

async function launchLoggingApp(adapters) {
  const app = await launchCalibratedApp({ isPaid: true, adapters });
  await app.services.health.enableLogging();
  return app;
}

async function launchWithQueuedSession() {
  const app = await launchLoggingApp();
  app.adapters.health.setFailing(true);
  await runSession(app, 60);
  app.adapters.health.setFailing(false);
  return app;
}

describe("writing", () => {
  test("writes one interval that ends with the session and excludes its drifts", async () => {
    const app = await launchLoggingApp();
    await beginSession(app);
    app.adapters.headMotion.setPitch(20, 23);
    await advanceClock(90);

    const session = await stopSession(app);

    const [{ start, end, sessionId }] = app.adapters.health.listRecords();
    expect(end - start).toBe(70_000);
    expect(end.toISOString()).toBe(session.endedAt);
    expect(sessionId).toBe(session.id);
  });

  test.each([
    [59, 0],
    [60, 1],
  ])("a session of %i s held tall gives %i records", async (durationSec, expectedCount) => {
    const app = await launchLoggingApp();

    await runSession(app, durationSec);

    expect(app.adapters.health.listRecords()).toHaveLength(expectedCount);
  });

  test("sets healthWritten on the stored session", async () => {
    const app = await launchLoggingApp();

    const { session } = await app.services.history.findSession(await runSession(app, 60));

    expect(session.healthWritten).toBe(true);
  });

  test("never writes a session that ended while logging was off", async () => {
    const app = await launchCalibratedApp();
    await runSession(app, 60);

    await app.services.health.enableLogging();
    await relaunchApp(app);

    expect(app.adapters.health.listRecords()).toEqual([]);
  });

  test("writes a session that is recovered after a kill", async () => {
    const app = await launchLoggingApp();
    await beginSession(app);
    await advanceClock(70);

    await relaunchApp(app);

    expect(app.adapters.health.listRecords()).toHaveLength(1);
  });

  test("starts up while the health store does not answer", async () => {
    const health = { ...createFakeHealth(), getAvailability: createPendingPromise };

    const { services } = await launchServices({ health });

    expect(services.startup.store.getState().status).toBe("ready");
  });
});

describe("revoked permission", () => {
  test("turns logging off with a notice at the end of a session", async () => {
    const app = await launchLoggingApp();
    app.adapters.health.setDenied(true);

    await runSession(app, 60);

    expect(isEnabled(app)).toBe(false);
    expect(getNoticeKey(app)).toBe("health.notices.revoked");
  });

  test("turns logging off when only the write itself is denied", async () => {
    const app = await launchLoggingApp();
    jest.spyOn(app.adapters.health, "writeMindful").mockResolvedValue(false);

    await runSession(app, 60);

    expect(isEnabled(app)).toBe(false);
  });

  test("turns logging off at launch", async () => {
    const app = await launchLoggingApp();
    app.adapters.health.setDenied(true);

    expect(getNoticeKey(await relaunchApp(app))).toBe("health.notices.revoked");
  });

  test("is not inferred from a permission check that fails", async () => {
    const app = await launchLoggingApp();
    jest.spyOn(app.adapters.health, "canWrite").mockRejectedValue(new Error("IPC failure"));

    await enterForeground(app);

    expect(isEnabled(app)).toBe(true);
  });
});

describe("the queue", () => {
  test.each([
    ["the next launch", relaunchApp],
    ["a return to the foreground", enterForeground],
  ])("retries a failed write on %s", async (_, triggerRetry) => {
    const app = await launchWithQueuedSession();

    await triggerRetry(app);

    expect(app.adapters.health.listRecords()).toHaveLength(1);
  });

  test("is cleared when logging is turned off", async () => {
    const app = await launchWithQueuedSession();

    app.services.health.disableLogging();
    await app.services.health.enableLogging();
    await enterForeground(app);

    expect(app.adapters.health.listRecords()).toEqual([]);
  });

  test("is cleared by Delete all data", async () => {
    const app = await launchWithQueuedSession();

    await app.services.deletion.deleteAllData();
    await app.services.health.enableLogging();
    await enterForeground(app);

    expect(app.adapters.health.listRecords()).toEqual([]);
  });

  test("continues past an entry that fails again", async () => {
    const app = await launchWithQueuedSession();
    jest.spyOn(app.adapters.health, "writeMindful").mockRejectedValueOnce(new Error("Rejected"));

    const { id } = await runSession(app, 60);

    expect(app.adapters.health.listRecords()).toMatchObject([{ sessionId: id }]);
    expect(app.services.health.store.getState().pendingCount).toBe(1);
  });

  test("holds a session until Health Connect has been updated", async () => {
    const app = await launchLoggingApp();
    app.adapters.health.setAvailability("installRequired");
    await runSession(app, 60);
    expect(app.adapters.health.listRecords()).toEqual([]);

    app.adapters.health.setAvailability("available");
    await enterForeground(app);

    expect(app.adapters.health.listRecords()).toHaveLength(1);
  });
});

describe("duplicates", () => {
  test("concurrent and later retries write a session once", async () => {
    const app = await launchWithQueuedSession();
    const writeMindful = jest.spyOn(app.adapters.health, "writeMindful");

    app.adapters.appState.enterForeground();
    await enterForeground(app);
    await relaunchApp(app);

    expect(writeMindful).toHaveBeenCalledTimes(1);
  });

  test("a write that a kill interrupted is repeated with the same id and interval", async () => {
    const app = await launchLoggingApp();
    const writeMindful = jest.spyOn(app.adapters.health, "writeMindful");
    writeMindful.mockImplementationOnce(createPendingPromise);
    await runSession(app, 60);

    await relaunchApp(app);

    expect(writeMindful).toHaveBeenCalledTimes(2);
    expect(writeMindful.mock.calls[1]).toEqual(writeMindful.mock.calls[0]);
  });

  test.each(STORAGE_FAULTS)("a %s at any storage write after Stop leaves one record", (fault) =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const app = await launchLoggingApp({ storage });
      await beginSession(app);
      await advanceClock(70);
      injectFault();
      app.services.session.stop();
      await advanceClock(1);

      await relaunchApp(app, { storage: createFaultyStorage(storage.values) });

      expect(app.adapters.health.listRecords()).toHaveLength(1);
    }),
  );
});
