import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  applyChange,
  pressButtonTwice,
  pressControl,
  renderCalibratedApp,
  startCheckIn,
} from "../support/renderApp";
import { listTodaySessions } from "../support/sessionDriver";

async function renderRunningSession(options) {
  const app = await renderCalibratedApp(options);
  await startCheckIn(app);
  return app;
}

const listNudges = ({ cuePlayer }) => cuePlayer.tones.filter((tone) => tone.name === "nudge");
const queryHeading = (name) => screen.queryByRole("heading", { name });

test("check 2: a free session stops at 5:00 and disables Start until midnight", async () => {
  const app = await renderRunningSession();

  await advanceTime(360);
  expect(screen.getByText(/reached the free limit of 5 min/)).toBeOnTheScreen();
  await pressControl("Done");

  expect(await listTodaySessions(app)).toMatchObject([{ durationSec: 300, endReason: "limit" }]);
  expect(screen.getByRole("button", { name: "Start check-in" })).toBeDisabled();
  expect(screen.getByText("1 of 1 used · 5:00 max")).toBeOnTheScreen();
  expect(screen.getByText("Resets at midnight")).toBeOnTheScreen();
});

test("check 3: 15° for 5 s gives one cue that stops on return, and one drift", async () => {
  const { adapters } = await renderRunningSession();
  await advanceTime(2);
  const slumpStartMs = performance.now();

  adapters.headMotion.setPitch(15, 5);
  await advanceTime(5);
  expect(queryHeading("Drifting")).toBeOnTheScreen();
  await advanceTime(5);
  await pressControl("Stop");

  expect(listNudges(adapters).map(({ atMs }) => atMs - slumpStartMs)).toEqual([3840]);
  expect(adapters.cuePlayer.nudgeStopTimesMs.at(-1) - slumpStartMs).toBe(5360);
  expect(screen.getByLabelText("Drifts, 1")).toBeOnTheScreen();
});

test("check 4: a ±2° oscillation for 60 s is all held tall", async () => {
  const app = await renderRunningSession();

  app.adapters.headMotion.oscillatePitch(2);
  await advanceTime(60);
  expect(screen.getByRole("timer", { name: "Held tall for 1 min of 1 min" })).toBeOnTheScreen();
  await pressControl("Stop");

  expect(await listTodaySessions(app)).toMatchObject([{ heldTallSec: 60, driftCount: 0 }]);
});

test("check 5: a long slump repeats the cue, then faster and louder", async () => {
  const { adapters } = await renderRunningSession();

  adapters.headMotion.setPitch(20);
  await advanceTime(135);

  const nudges = listNudges(adapters);
  expect(nudges.map(({ atMs }) => (atMs - nudges[0].atMs) / 1000)).toEqual([
    0, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120, 125, 130,
  ]);
  expect(nudges.slice(-3).map(({ volume }) => volume)).toEqual([0.6, 0.72, 0.72]);
});

test("check 6: a disconnect pauses at 10 s and saves with sensorLost", async () => {
  const app = await renderRunningSession();
  await advanceTime(20);

  app.adapters.headMotion.setConnected(false);
  await advanceTime(9.5);
  expect(queryHeading("Paused")).toBeNull();
  await advanceTime(1);
  expect(screen.getByRole("alert", { name: /^Earbuds disconnected/ })).toBeOnTheScreen();
  await advanceTime(59.5);

  expect(queryHeading("Check-in ended early")).toBeOnTheScreen();
  expect(await listTodaySessions(app)).toMatchObject([
    { durationSec: 20, endReason: "sensorLost" },
  ]);
});

test("a stale neutral is replaced through Recalibrate, straight into the session", async () => {
  const { adapters } = await renderCalibratedApp();
  adapters.headMotion.setPitch(20);
  await pressControl("Start check-in");
  await advanceTime(6);

  await pressControl("Recalibrate");
  await advanceTime(20);

  expect(queryHeading("Tall")).toBeOnTheScreen();
});

test("Cancel during the neutral check returns to Today", async () => {
  await renderCalibratedApp();
  await pressControl("Start check-in");

  await pressControl("Cancel");

  expect(screen.getByRole("button", { name: "Start check-in" })).toBeEnabled();
});

test("Snooze says for how long nudges are off", async () => {
  await renderRunningSession();

  await pressControl("Snooze");

  expect(screen.getByText("Nudges snoozed for 5 min. Still tracking.")).toBeOnTheScreen();
});

test("going back keeps the session running", async () => {
  await renderRunningSession();

  await applyChange(router.back);
  await advanceTime(30);
  await pressControl("Return to check-in");

  expect(screen.getByRole("timer", { name: "Held tall for 30 s of 30 s" })).toBeOnTheScreen();
});

test("a session that ends away from its screen opens its Summary", async () => {
  await renderRunningSession();
  await applyChange(router.back);

  await advanceTime(301);

  expect(queryHeading("Check-in complete")).toBeOnTheScreen();
});

test("a desk session paused by a moved phone continues through Recalibrate", async () => {
  const { adapters } = await renderRunningSession({ mode: "camera" });
  adapters.depthPose.setLeanM(-0.45);
  await advanceTime(12);

  await pressControl("Recalibrate");
  await advanceTime(10);

  expect(queryHeading("Tall")).toBeOnTheScreen();
});

test("an answered call ends and saves the session", async () => {
  const app = await renderRunningSession();
  await advanceTime(30);

  await applyChange(app.adapters.callState.answerCall);

  expect(screen.getByText(/A call began/)).toBeOnTheScreen();
  expect(await listTodaySessions(app)).toMatchObject([{ endReason: "interrupted" }]);
});

test("the Summary of a session of 10 s says that it is not counted", async () => {
  await renderRunningSession();

  await advanceTime(10);
  await pressControl("Stop");

  expect(screen.getByText(/Check-ins of 10 s or less aren’t counted/)).toBeOnTheScreen();
});

test("the Summary of a desk session mentions the shoulders", async () => {
  const { adapters } = await renderRunningSession({ mode: "camera" });

  adapters.depthPose.setShouldersDropped(true);
  adapters.headMotion.setPitch(20);
  await advanceTime(15);
  await pressControl("Stop");

  expect(
    screen.getByText("Your shoulders also dropped or came forward in 1 drift."),
  ).toBeOnTheScreen();
});

test("double taps on Start and Stop give one session and one Summary", async () => {
  const app = await renderCalibratedApp();

  await pressButtonTwice("Start check-in");
  await advanceTime(20);
  await pressButtonTwice("Stop");
  await pressControl("Done");

  expect(await listTodaySessions(app)).toHaveLength(1);
  expect(screen).toHavePathname("/");
});

test("the screen reader announces a drift, the return and a pause", async () => {
  const { adapters } = await renderRunningSession();
  AccessibilityInfo.announceForAccessibility.mockClear();

  adapters.headMotion.setPitch(20, 5);
  await advanceTime(5);
  await advanceTime(2);
  adapters.headMotion.setConnected(false);
  await advanceTime(11);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    "Drifting",
    "Tall",
    "Paused. Earbuds disconnected. Put them back in to continue.",
  ]);
});

test("a steady session commits at most two renders a second at 25 Hz", async () => {
  const onCommit = jest.fn();
  const { adapters } = await renderRunningSession({ onCommit });
  adapters.headMotion.oscillatePitch(4);
  await advanceTime(2);
  onCommit.mockClear();

  for (let index = 0; index < 250; index += 1) await advanceTime(0.04);

  expect(onCommit).toHaveBeenCalled();
  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(20);
});
