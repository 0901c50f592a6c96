import { screen } from "expo-router/testing-library";

import { savePainEntry } from "./historyRecords";
import { renderCalibratedApp } from "./renderApp";

export const WEDNESDAY = new Date(2027, 0, 6, 14, 30);

export const listEntryLabels = () =>
  screen.queryAllByRole("button", { name: /out of 10/ }).map((row) => row.props.accessibilityLabel);

export function openPainLog(dates) {
  async function prepare(app) {
    for (const date of dates) await savePainEntry(app, date);
  }
  return renderCalibratedApp({ initialUrl: "/pain", prepare });
}
