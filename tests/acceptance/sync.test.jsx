import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { createFakeCloudSync } from "../../dev/fakeCloudSync";
import { launchServices } from "../support/launchServices";
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  renderScreens,
} from "../support/renderApp";
import { openSettings, openSyncedSettings, turnOnSync } from "../support/syncScreens";

const getSyncSwitch = () => screen.getByRole("switch", { name: /^Cloud sync/ });

describe("check 12: with sync on", () => {
  async function addEntryOffline() {
    const adapters = await openSyncedSettings();
    adapters.cloudSync.setErrorCode("offline");
    await applyChange(() => router.navigate("/pain"));
    await pressControl("Add entry");
    await enterText("How strong, from 0 to 10?", "4");
    await enterText("Note", "On the plane");
    await pressControl("Save entry");
    await advanceTime(10);
    return adapters;
  }

  test("a pain entry added in airplane mode is saved without an error", async () => {
    await addEntryOffline();

    expect(screen.getByText("On the plane")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("that entry reaches the cloud once the connection returns", async () => {
    const { cloudSync } = await addEntryOffline();

    cloudSync.setErrorCode(null);
    await advanceTime(30);

    expect(cloudSync.listTexts().join()).toContain("On the plane");
  });
});

describe("Cloud sync in Settings", () => {
  test("is off by default", async () => {
    await openSettings();

    expect(getSyncSwitch()).not.toBeChecked();
  });

  test("shows the time of the last sync", async () => {
    await openSyncedSettings();

    expect(screen.getByText(/^Last synced: Today, 0?9:00$/)).toBeOnTheScreen();
  });

  test("stays off and says why when it cannot connect", async () => {
    const { adapters } = await openSettings();
    adapters.cloudSync.setErrorCode("notSignedIn");

    await turnOnSync();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Sign in to iCloud/);
    await pressControl("Close");
    expect(getSyncSwitch()).not.toBeChecked();
  });

  test.each([
    ["offline", "Waiting for a connection"],
    ["notSignedIn", "Not signed in to iCloud"],
    ["storageFull", "Cloud storage is full"],
    ["directoryUnavailable", "Folder no longer accessible"],
  ])("describes %s as “%s”", async (code, text) => {
    const { cloudSync } = await openSyncedSettings();
    cloudSync.setErrorCode(code);

    await pressControl(/Sync now$/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("warns that a folder on the phone is no backup", async () => {
    const cloudSync = createFakeCloudSync({ provider: "directory" });
    cloudSync.setLocalOnly(true);
    await openSettings({ cloudSync });

    await turnOnSync("Choose a folder");

    expect(screen.getByText("Only on this phone")).toBeOnTheScreen();
  });

  test("says that the copy stays when it is turned off", async () => {
    await openSyncedSettings();

    await pressControl(/^Cloud sync/, "switch");

    expect(screen.getByText("Off. Your cloud copy stays until you delete it.")).toBeOnTheScreen();
  });

  test("deletes the cloud copy after a confirmation", async () => {
    const { cloudSync } = await openSyncedSettings();

    await pressControl(/^Delete cloud copy/);
    await pressControl("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent("Your cloud copy was deleted.");
    expect(cloudSync.listTexts()).toEqual([]);
  });
});

describe("Privacy", () => {
  test("opens before onboarding and says that nothing is uploaded", async () => {
    await renderScreens(await launchServices(), "/privacy");

    expect(screen.getByLabelText(/^Cloud sync, Off, Nothing is uploaded/)).toBeOnTheScreen();
  });

  test("says what sync copies while it is on", async () => {
    await openSyncedSettings();

    await pressControl(/^Privacy/);

    expect(screen.getByText(/are copied to your private iCloud\.$/)).toBeOnTheScreen();
  });
});
