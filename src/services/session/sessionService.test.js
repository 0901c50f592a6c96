import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import { calibrateMode, getNoticeKey } from "../../../tests/support/launchServices";
import { launchRunningSession, stopSession } from "../../../tests/support/sessionDriver";

installFakeClock();

const listNames = (cues) => cues.map((cue) => cue.name);

describe("the free allowance", () => {
  test("is not used by a session of 10 s", async () => {
    const { services } = await launchRunningSession();

    await advanceClock(10);
    await services.session.stop();

    expect(services.session.start("earbud")).toBe(true);
  });

  test("is stored as soon as the session passes 10 s", async () => {
    const { adapters } = await launchRunningSession();

    await advanceClock(11);

    expect(await adapters.storage.getItem("dailyUsage")).toBe(
      '{"date":"2027-01-08","checkInsUsed":1}',
    );
  });

  test("is shared by both modes", async () => {
    const { services } = await launchRunningSession({
      prepare: (app) => calibrateMode(app, "camera"),
    });

    await advanceClock(11);
    await services.session.stop();

    expect(services.session.start("camera")).toBe(false);
  });

  test("is charged to the day on which the session started", async () => {
    const { services } = await launchRunningSession({
      prepare: () => jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 52)),
    });

    await advanceClock(90);
    await services.session.stop();

    expect(services.allowance.store.getState()).toEqual({ checkInsUsed: 0, canStart: true });
  });

  test("does not shorten a session whose subscription lapses", async () => {
    const { adapters, services } = await launchRunningSession({ isPaid: true });

    adapters.billing.revokeProduct();
    await advanceClock(320);

    expect(services.session.store.getState()).toMatchObject({ phase: "running", elapsedSec: 320 });
  });
});

describe("cues", () => {
  test.each([
    ["tone", ["nudge"], []],
    ["tap", [], ["nudge"]],
    ["both", ["nudge"], ["nudge"]],
  ])("follow the %s style", async (nudgeStyle, expectedTones, expectedTaps) => {
    const { adapters, services } = await launchRunningSession();
    const { tones, taps } = adapters.cuePlayer;
    const earlierCueCount = tones.length;
    services.settings.update({ nudgeStyle });

    adapters.headMotion.setPitch(20);
    await advanceClock(5);

    expect(listNames(tones.slice(earlierCueCount))).toEqual(expectedTones);
    expect(listNames(taps.slice(earlierCueCount))).toEqual(expectedTaps);
  });

  test("never exceed full volume", async () => {
    const { adapters, services } = await launchRunningSession();
    services.settings.update({ volume: 0.9 });

    adapters.headMotion.setPitch(20);
    await advanceClock(130);

    expect(adapters.cuePlayer.tones.at(-1).volume).toBe(1);
  });

  test("mark the start, a pause and the end", async () => {
    const { adapters } = await launchRunningSession();

    adapters.headMotion.setConnected(false);
    await advanceClock(61);

    expect(listNames(adapters.cuePlayer.tones)).toEqual(["captured", "start", "pause", "end"]);
  });
});

describe("device resources", () => {
  const listHeldResources = ({ backgroundTask, depthPose, headMotion, keepAwake }) =>
    Object.entries({
      backgroundTask: backgroundTask.isRunning(),
      camera: depthPose.isRunning(),
      earbuds: headMotion.isRunning(),
      screen: keepAwake.isActive(),
    }).flatMap(([name, isHeld]) => (isHeld ? name : []));

  test.each([
    ["earbud", ["backgroundTask", "earbuds"]],
    ["camera", ["camera", "screen"]],
  ])("in %s mode are %j", async (mode, expectedResources) => {
    const { adapters } = await launchRunningSession({ mode });

    expect(listHeldResources(adapters)).toEqual(expectedResources);
  });

  test.each(["earbud", "camera"])("are released when a session in %s mode ends", async (mode) => {
    const { adapters, services } = await launchRunningSession({ mode });

    await services.session.stop();

    expect(listHeldResources(adapters)).toEqual([]);
  });

  test("that the system refuses cause a notice", async () => {
    const app = await launchRunningSession({
      prepare: ({ adapters }) => adapters.backgroundTask.setAllowed(false),
    });

    expect(getNoticeKey(app)).toBe("session.backgroundRefused");
  });
});

test.each([-3, 3])("a clock change of %d h does not alter the session", async (hourCount) => {
  const app = await launchRunningSession();

  await advanceClock(20);
  jest.setSystemTime(Date.now() + hourCount * 3_600_000);
  await advanceClock(20);
  const { session } = await app.services.history.findSession(await stopSession(app));

  expect(session).toMatchObject({ durationSec: 40, endReason: "user" });
  expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(40_000);
});

describe("a desk session", () => {
  test("counts a level head that moves forward as a drift", async () => {
    const { adapters, services } = await launchRunningSession({ mode: "camera" });

    adapters.depthPose.setLeanM(0.1);
    await advanceClock(6);

    expect(services.session.store.getState().isDrifting).toBe(true);
  });

  test("pauses for a distant face that is not the user", async () => {
    const { adapters, services } = await launchRunningSession({ mode: "camera" });

    adapters.depthPose.setLeanM(-0.6);
    await advanceClock(15);

    expect(services.session.store.getState().phase).toBe("paused");
  });

  test("resumes without a neutral check when the face is back", async () => {
    const { adapters, services } = await launchRunningSession({ mode: "camera" });
    adapters.depthPose.setHint("noFace");
    await advanceClock(15);

    adapters.depthPose.setHint(null);
    await advanceClock(0.2);

    expect(services.session.store.getState().phase).toBe("running");
  });

  test("takes its baseline distance at the neutral check", async () => {
    const app = await launchRunningSession({
      mode: "camera",
      prepare: ({ adapters }) => adapters.depthPose.setLeanM(0.12),
    });

    await advanceClock(20);

    expect((await stopSession(app)).driftCount).toBe(0);
  });
});
