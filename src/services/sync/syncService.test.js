import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import {
  generateHeavyHistory,
  listAllRecords,
  PAIN_ENTRY,
} from "../../../tests/support/historyRecords";
import {
  launchDevice,
  launchSyncedDevice,
  readHistory,
  restartDevice,
  syncDevices,
} from "../../../tests/support/syncDevices";

installFakeClock();

let cloud;
beforeEach(() => {
  cloud = createFakeCloud();
});

describe("while sync is off", () => {
  test("the cloud is never called", async () => {
    const cloudSync = { connect: jest.fn(), pull: jest.fn(), push: jest.fn() };
    const device = await launchDevice(cloud, { cloudSync });

    await device.painEntries.save(PAIN_ENTRY);
    device.appState.enterForeground();
    await advanceClock(600);

    expect(Object.values(cloudSync).flatMap((method) => method.mock.calls)).toEqual([]);
  });

  test("no sync key is stored", async () => {
    const device = await launchDevice(cloud);

    await device.painEntries.save(PAIN_ENTRY);

    expect([...device.storage.values.keys()]).toEqual(["format", "painEntries/2027-01"]);
  });
});

describe("turning sync on", () => {
  test("brings existing history to another phone", async () => {
    const history = generateHeavyHistory(9);
    const firstDevice = await launchDevice(cloud);
    await firstDevice.history.importRecords(history);

    await firstDevice.sync.turnOn();
    await advanceClock(2);

    expect(await readHistory(await launchSyncedDevice(cloud))).toEqual(history);
  });

  test("leaves it off when the cloud refuses the connection", async () => {
    const device = await launchDevice(cloud);
    device.cloudSync.setErrorCode("notSignedIn");

    await expect(device.sync.turnOn()).rejects.toMatchObject({ code: "notSignedIn" });

    expect(device.settings.store.getState().syncEnabled).toBe(false);
  });

  test("leaves it off when the user cancels the directory picker", async () => {
    const device = await launchDevice(cloud, { cloudSync: { connect: async () => null } });

    await device.sync.turnOn();

    expect(device.settings.store.getState().syncEnabled).toBe(false);
  });

  test("is cancelled by turning it off while it connects", async () => {
    const device = await launchDevice(cloud);
    device.cloudSync.setDelay(5000);

    device.sync.turnOn();
    await device.sync.turnOff();
    await advanceClock(10);

    expect(device.settings.store.getState().syncEnabled).toBe(false);
  });

  test("again uploads nothing that the cloud already holds", async () => {
    const device = await launchSyncedDevice(cloud);
    await device.history.importRecords(generateHeavyHistory(1));
    await syncDevices(device);
    await device.sync.turnOff();

    await device.sync.turnOn();
    await syncDevices(device);

    expect(device.cloudSync.listTexts()).toHaveLength(3);
  });

  test("again uploads a deletion that was made while it was off", async () => {
    const [firstDevice, secondDevice] = [
      await launchSyncedDevice(cloud),
      await launchSyncedDevice(cloud),
    ];
    await firstDevice.painEntries.save(PAIN_ENTRY);
    await syncDevices(firstDevice, secondDevice);
    await firstDevice.sync.turnOff();
    await firstDevice.painEntries.remove(PAIN_ENTRY);

    await firstDevice.sync.turnOn();
    await syncDevices(firstDevice, secondDevice);

    expect(await listAllRecords(firstDevice.painEntries)).toEqual([]);
    expect(await listAllRecords(secondDevice.painEntries)).toEqual([]);
  });
});

describe("the cloud copy", () => {
  let device;
  beforeEach(async () => {
    device = await launchSyncedDevice(cloud);
    await device.painEntries.save(PAIN_ENTRY);
    await syncDevices(device);
  });

  test("remains when sync is turned off", async () => {
    await device.sync.turnOff();

    expect(device.cloudSync.listTexts()).toHaveLength(1);
  });

  test("can be deleted after sync was turned off and the app restarted", async () => {
    await device.sync.turnOff();
    const restartedDevice = await restartDevice(device);

    await restartedDevice.sync.deleteCloudCopy();

    expect(device.cloudSync.listTexts()).toEqual([]);
  });

  test("is deleted without the local history", async () => {
    await device.sync.deleteCloudCopy();

    expect(await listAllRecords(device.painEntries)).toEqual([PAIN_ENTRY]);
  });

  test("is still known after a failed deletion", async () => {
    device.cloudSync.setErrorCode("offline");

    await expect(device.sync.deleteCloudCopy()).rejects.toMatchObject({ code: "offline" });

    expect(device.sync.store.getState().hasCloudCopy).toBe(true);
  });

  test("turns sync off when another phone has deleted it", async () => {
    await (await launchSyncedDevice(cloud)).sync.deleteCloudCopy();

    await syncDevices(device);

    expect(device.settings.store.getState().syncEnabled).toBe(false);
    expect(device.sync.store.getState()).toMatchObject({
      stopReason: "copyMissing",
      hasCloudCopy: false,
    });
  });

  test("receives nothing once another phone has deleted it and started a new one", async () => {
    await (await launchSyncedDevice(cloud)).sync.deleteCloudCopy();
    await launchSyncedDevice(cloud);

    await device.painEntries.save({ ...PAIN_ENTRY, intensity: 7 });
    await syncDevices(device);

    expect(device.cloudSync.listTexts()).toEqual([]);
  });

  test("is still known after a change of account has turned sync off", async () => {
    device.cloudSync.setErrorCode("accountChanged");
    await syncDevices(device);

    const restartedDevice = await restartDevice(device);

    expect(restartedDevice.sync.store.getState()).toEqual({
      status: "off",
      stopReason: "accountChanged",
      hasCloudCopy: true,
    });
  });
});
