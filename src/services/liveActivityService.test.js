import { createFakeLiveActivity } from "../../dev/fakeLiveActivity";
import { advanceClock, installFakeClock } from "../../tests/support/fakeClock";
import { launchCalibratedApp, relaunchApp } from "../../tests/support/launchServices";
import { launchRunningSession } from "../../tests/support/sessionDriver";

installFakeClock();

const getActivity = ({ adapters }) => adapters.liveActivity.store.getState().activity;
const getContent = (app) => getActivity(app).content;

/** Returns an app whose session has just passed the neutral check, 3 s after the Start tap. */
const launchPaidSession = (options) => launchRunningSession({ isPaid: true, ...options });

describe("starting", () => {
  test("starts at the Start tap, with the timer stopped", async () => {
    const app = await launchCalibratedApp({ isPaid: true });

    app.services.session.start("earbud");

    expect(getContent(app)).toMatchObject({ current: { title: "Sit tall" }, timerStartMs: null });
  });

  test.each([
    ["for a free user", { isPaid: false }],
    ["in desk mode", { mode: "camera" }],
    ["on Android", { adapters: { liveActivity: createFakeLiveActivity({ isSupported: false }) } }],
  ])("does not start %s", async (_, options) => {
    const app = await launchPaidSession(options);

    await advanceClock(10);

    expect(getActivity(app)).toBeNull();
  });

  test("continues when the subscription lapses during the session", async () => {
    const app = await launchPaidSession();

    app.adapters.billing.revokeProduct();
    await advanceClock(10);

    expect(getContent(app).current.title).toBe("Tall");
  });
});

describe("content", () => {
  test("shows Drifting and a held-tall time that has stopped", async () => {
    const app = await launchPaidSession();
    await advanceClock(60);

    app.adapters.headMotion.setPitch(20);
    await advanceClock(30);

    expect(getContent(app)).toMatchObject({ current: { title: "Drifting" }, heldTallText: "1:03" });
  });

  test("sends one update in 5 s, however often the posture changes", async () => {
    const app = await launchPaidSession();
    const updateTimesMs = [];
    app.adapters.liveActivity.store.subscribe(() => updateTimesMs.push(Date.now()));

    for (let driftIndex = 0; driftIndex < 4; driftIndex += 1) {
      app.adapters.headMotion.setPitch(25, 4);
      await advanceClock(6);
    }

    const offsetsMs = updateTimesMs.map((timeMs) => timeMs - updateTimesMs[0]);
    expect(offsetsMs).toEqual([0, 5000, 10_000, 15_000, 20_000]);
  });

  test.each([20, 21, 22, 23, 24])(
    "has stopped the timer when a disconnection at %i s pauses the session",
    async (disconnectAtSec) => {
      const app = await launchPaidSession();
      await advanceClock(disconnectAtSec);

      app.adapters.headMotion.setConnected(false);
      await advanceClock(10);

      expect(getContent(app).timerStartMs).toBeNull();
    },
  );

  test("shows Paused with the elapsed time at the last sample", async () => {
    const app = await launchPaidSession();
    await advanceClock(20.5);

    app.adapters.headMotion.setConnected(false);
    await advanceClock(30);

    expect(getContent(app).current).toMatchObject({ title: "Paused", elapsedText: "0:20" });
  });

  test("leaves a pause out of the timer", async () => {
    const app = await launchPaidSession();
    app.adapters.headMotion.setConnected(false);
    await advanceClock(30);

    app.adapters.headMotion.setConnected(true);
    await advanceClock(23);

    const timerSec = (Date.now() - getContent(app).timerStartMs) / 1000;
    expect(Math.abs(timerSec - 20)).toBeLessThan(1.1);
  });

  test("stops the timer during a recalibration", async () => {
    const app = await launchPaidSession();

    app.services.session.recalibrate();
    await advanceClock(5);

    expect(getContent(app)).toMatchObject({
      current: { title: "Recalibrating" },
      timerStartMs: null,
    });
  });

  test("becomes stale 15 s after the last update that arrived", async () => {
    const app = await launchCalibratedApp({ isPaid: true });
    app.services.session.start("earbud");

    await advanceClock(10);

    expect(getActivity(app).staleDate - Date.now()).toBe(15_000);
  });

  test("names no posture when stale, and dates the held-tall time", async () => {
    const app = await launchPaidSession();

    await advanceClock(120);

    expect(getContent(app).stale).toMatchObject({
      posture: "unknown",
      title: "Check-in",
      heldTallLabel: expect.stringMatching(/^Held tall as of 0?9:02$/),
    });
  });
});

describe("ending", () => {
  test.each([
    ["Stop", ({ services }) => services.session.stop()],
    ["a phone call", ({ adapters }) => adapters.callState.answerCall()],
    ["the loss of the sensor", ({ adapters }) => adapters.headMotion.setConnected(false)],
  ])("ends after %s", async (_, endSession) => {
    const app = await launchPaidSession();

    endSession(app);
    await advanceClock(61);

    expect(getActivity(app)).toBeNull();
  });

  test("ends when the neutral check is cancelled", async () => {
    const app = await launchCalibratedApp({ isPaid: true });
    app.services.session.start("earbud");

    await app.services.session.stop();

    expect(getActivity(app)).toBeNull();
  });

  test("sends no update after the end", async () => {
    const app = await launchPaidSession();
    const update = jest.spyOn(app.adapters.liveActivity, "update");

    await app.services.session.stop();
    await advanceClock(10);

    expect(update).not.toHaveBeenCalled();
  });

  test("ends the activity of a killed process at launch", async () => {
    const app = await launchPaidSession();

    await relaunchApp(app);

    expect(getActivity(app)).toBeNull();
  });
});

test.each(["start", "update", "endAll"])("the session is saved when %s rejects", async (method) => {
  const liveActivity = createFakeLiveActivity();
  jest.spyOn(liveActivity, method).mockRejectedValue(new Error("ActivityKit failure"));
  const { services } = await launchPaidSession({ adapters: { liveActivity } });

  await advanceClock(30);
  await services.session.stop();

  expect(services.session.store.getState().savedSession.durationSec).toBe(30);
});
