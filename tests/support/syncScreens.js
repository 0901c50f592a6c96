import { advanceTime, pressControl, renderCalibratedApp } from "./renderApp";

export const openSettings = (adapters) =>
  renderCalibratedApp({ initialUrl: "/settings", adapters });

export async function turnOnSync(buttonName = "Turn on sync") {
  await pressControl(/^Cloud sync/, "switch");
  await pressControl(buttonName);
  await advanceTime(2);
}

export async function openSyncedSettings() {
  const { adapters } = await openSettings();
  await turnOnSync();
  return adapters;
}
