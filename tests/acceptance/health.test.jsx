import { act, screen } from "expo-router/testing-library";

import { createFakeHealth } from "../../dev/fakeHealth";
import { advanceTime, applyChange, pressControl, renderCalibratedApp } from "../support/renderApp";
import { runSession } from "../support/sessionDriver";

const ROW_NAME = /^Health logging/;

const getSwitch = () => screen.getByRole("switch", { name: ROW_NAME });
const pressSwitch = () => pressControl(ROW_NAME, "switch");

function renderSettings(health = createFakeHealth()) {
  return renderCalibratedApp({ initialUrl: "/settings", adapters: { health } });
}

async function runCheckIn(app) {
  await act(() => runSession(app, 60));
  await advanceTime(0);
}

test("check 11: a denial returns the switch to off with a notice, and nothing is written", async () => {
  const app = await renderSettings();
  const writeMindful = jest.spyOn(app.adapters.health, "writeMindful");
  app.adapters.health.setDenied(true);
  expect(getSwitch()).not.toBeChecked();

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByRole("alert", { name: /doesn’t have permission/ })).toBeOnTheScreen();

  await runCheckIn(app);

  expect(writeMindful).not.toHaveBeenCalled();
});

test.each([
  ["appleHealth", /Privacy & Security/],
  ["healthConnect", /App permissions/],
])("after a denial by %s, the row says where to allow access", async (provider, expectedText) => {
  const { adapters } = await renderSettings(createFakeHealth({ provider }));
  adapters.health.setDenied(true);

  await pressSwitch();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("with permission, the switch stays on and the next check-in is written", async () => {
  const app = await renderSettings();

  await pressSwitch();
  await runCheckIn(app);

  expect(getSwitch()).toBeChecked();
  expect(app.adapters.health.listRecords()).toHaveLength(1);
});

test("a second press while the system prompt is open requests nothing", async () => {
  const { adapters } = await renderSettings();
  const requestWrite = jest.spyOn(adapters.health, "requestWrite");
  requestWrite.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, true)));

  await pressSwitch();
  await pressSwitch();
  await advanceTime(3);

  expect(requestWrite).toHaveBeenCalledTimes(1);
});

test("the switch turns logging off again", async () => {
  await renderSettings();
  await pressSwitch();

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
});

test("a request that fails returns the switch to off with a notice", async () => {
  const { adapters } = await renderSettings();
  adapters.health.setFailing(true);

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByRole("alert", { name: /didn’t respond/ })).toBeOnTheScreen();
});

test("permission revoked outside the app turns the switch off with a notice", async () => {
  const { adapters } = await renderSettings();
  await pressSwitch();

  adapters.health.setDenied(true);
  await applyChange(adapters.appState.enterForeground);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByRole("alert", { name: /no longer has permission/ })).toBeOnTheScreen();
});

test("the row counts the check-ins whose write failed", async () => {
  const app = await renderSettings();
  await pressSwitch();
  app.adapters.health.setFailing(true);

  await runCheckIn(app);

  expect(screen.getByText("1 check-in isn’t logged yet. Aplomb will try again.")).toBeOnTheScreen();
});

test("a phone without a health store has an explanation and no switch", async () => {
  const health = createFakeHealth();
  health.setAvailability("unavailable");

  await renderSettings(health);

  expect(screen.getByLabelText(/^Health logging.*Not available on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: ROW_NAME })).toBeNull();
});

test("without Health Connect, the row opens its Google Play page", async () => {
  const health = createFakeHealth({ provider: "healthConnect" });
  health.setAvailability("installRequired");
  const { adapters } = await renderSettings(health);

  await pressControl(/Install or update Health Connect/);

  expect(adapters.system.openedTargets).toEqual([health.installUrl]);
});
