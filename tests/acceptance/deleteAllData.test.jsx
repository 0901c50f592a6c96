import { screen } from "expo-router/testing-library";

import { pressControl } from "../support/renderApp";
import { openSettings, openSyncedSettings } from "../support/syncScreens";

const ONBOARDING_TITLE = "Your upright, not a textbook’s";

test("returns to onboarding", async () => {
  await openSettings();

  await pressControl(/^Delete all data/);
  await pressControl("Delete everything");

  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test("deletes nothing when it is cancelled", async () => {
  const { adapters } = await openSettings();

  await pressControl(/^Delete all data/);
  await pressControl("Cancel");

  expect(await adapters.storage.getAllKeys()).toContain("currentCalibrations");
});

test("keeps the cloud copy by default", async () => {
  const { cloudSync } = await openSyncedSettings();

  await pressControl(/^Delete all data/);
  await pressControl("Delete everything");

  expect(cloudSync.listTexts()).toHaveLength(1);
});

test("deletes both copies on request", async () => {
  const { cloudSync, storage } = await openSyncedSettings();

  await pressControl(/^Delete all data/);
  await pressControl("Delete both", "radio");
  await pressControl("Delete everything");

  expect(cloudSync.listTexts()).toEqual([]);
  expect(await storage.getAllKeys()).toEqual(["format"]);
});

test("keeps the local data when the cloud copy cannot be deleted", async () => {
  const { cloudSync, storage } = await openSyncedSettings();
  cloudSync.setErrorCode("offline");

  await pressControl(/^Delete all data/);
  await pressControl("Delete both", "radio");
  await pressControl("Delete everything");

  expect(screen.getByRole("alert")).toHaveTextContent(/^You seem to be offline/);
  expect(await storage.getAllKeys()).toContain("currentCalibrations");
});
