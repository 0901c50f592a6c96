import { advanceTime, pressControl, renderCalibratedApp } from "./renderApp";

/** Renders `initialUrl` after `prepareStore(billing)`, and waits for the store's response. */
export async function renderWithStore(initialUrl, prepareStore) {
  const prepare = (app) => prepareStore?.(app.adapters.billing);
  const app = await renderCalibratedApp({ initialUrl, prepare });
  await advanceTime(1);
  return app;
}

export async function pressAndAwaitStore(name) {
  await pressControl(name);
  await advanceTime(1);
}
