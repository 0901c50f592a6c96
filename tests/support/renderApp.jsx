import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Profiler } from "react";

import AppProviders from "@/components/shell/AppProviders";

import { advanceClock } from "./fakeClock";
import { launchCalibratedApp } from "./launchServices";
import { passNeutralCheck } from "./sessionDriver";

/** Advances the fake clock and lets React render. */
export async function advanceTime(durationSec) {
  await act(() => advanceClock(durationSec));
  // A render can navigate, and the new screen then starts a query; each needs its own turn.
  for (let turn = 0; turn < 3; turn += 1) await act(() => advanceClock(0));
}

/** Renders the real routes over `app`, a result of `launchServices`. `onCommit` counts renders. */
export async function renderScreens(app, initialUrl = "/", onCommit = () => {}) {
  const wrapper = ({ children }) => (
    <AppProviders services={app.services}>
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    </AppProviders>
  );
  renderRouter("src/app", { initialUrl, wrapper });
  // renderRouter installs a new fake clock, which drops the timers that were pending.
  await act(async () => app.services.calendar.load());
  await advanceTime(0);
  return app;
}

/** Renders the app that `launchCalibratedApp(launchOptions)` gives. */
export async function renderCalibratedApp({ initialUrl, onCommit, ...launchOptions } = {}) {
  return renderScreens(await launchCalibratedApp(launchOptions), initialUrl, onCommit);
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses the button `name` twice without a render in between. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole("button", { name });
  await applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Runs `action`, which changes a fake or a service, and lets React render. */
export async function applyChange(action) {
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

/** Presses Start on Today and advances to the first moment of the session. */
export async function startCheckIn({ services }) {
  await pressControl("Start check-in");
  await act(() => passNeutralCheck(services.session));
}

/** Moves the slider `name` one step as a screen reader does: "increment" or "decrement". */
export async function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}
