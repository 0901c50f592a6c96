import dayjs from "dayjs";
import fc from "fast-check";

import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { createSeededRandom } from "../../../dev/seededRandom";
import { advanceClock, installFakeClock, TEST_START_TIME } from "../../../tests/support/fakeClock";
import {
  generateHeavyHistory,
  listAllRecords,
  PAIN_ENTRY,
} from "../../../tests/support/historyRecords";
import {
  launchSyncedDevice,
  readHistory,
  restartDevice,
  syncDevices,
} from "../../../tests/support/syncDevices";
import { createUnreliableCloudSync } from "../../../tests/support/unreliableCloudSync";

installFakeClock();

const DATES = ["2026-11-30", "2026-12-15", "2027-01-08"];
const SESSION_RECORDS = generateHeavyHistory(8).sessions;

/** Adds to `model` the version of entry `id` that `device` has just stored. */
async function recordVersion(model, device, id, entry) {
  const { replica } = device.painEntries;
  const months = await replica.listMonths();
  const versions = (await Promise.all(months.map((month) => replica.listRecords(month)))).flat();
  const { updatedAt } = versions.find((version) => version.id === id);
  const rank = `${updatedAt} ${device.system.createId()}`;
  if (rank > (model.winnersById.get(id)?.rank ?? "")) {
    model.winnersById.set(id, { rank, entry: entry && { ...entry, updatedAt } });
  }
}

async function pickEntry(device, random) {
  return random.pickItem(await listAllRecords(device.painEntries));
}

/** Each action may return a device that replaces the one that it was given. */
const ACTIONS = {
  async addEntry({ device, model, random, now, stepName }) {
    const entry = {
      ...PAIN_ENTRY,
      id: stepName,
      note: stepName,
      localDate: random.pickItem(DATES),
      updatedAt: now,
    };
    await device.painEntries.save(entry);
    await recordVersion(model, device, entry.id, entry);
  },
  async editEntry({ device, model, random, now, stepName }) {
    const previousEntry = await pickEntry(device, random);
    if (!previousEntry) return;
    const entry = {
      ...previousEntry,
      note: stepName,
      localDate: random.pickItem(DATES),
      updatedAt: now,
    };
    await device.painEntries.save(entry, previousEntry);
    await recordVersion(model, device, entry.id, entry);
  },
  async deleteEntry({ device, model, random, now }) {
    const entry = await pickEntry(device, random);
    if (!entry) return;
    await device.painEntries.remove(entry, now);
    await recordVersion(model, device, entry.id, null);
  },
  async addSession({ device, model }) {
    model.sessions.push(SESSION_RECORDS[model.sessions.length]);
    await device.sessions.save(model.sessions.at(-1));
  },
  requestSync: ({ device }) => device.sync.syncNow(),
  setConnectivity: ({ device, random }) =>
    device.cloudSync.setErrorCode(random.pickItem(["offline", null, null])),
  async toggleSync({ device }) {
    if (device.settings.store.getState().syncEnabled) await device.sync.turnOff();
    // It rejects during an outage, and sync then stays off.
    else device.sync.turnOn().catch(() => {});
  },
  restartApp: ({ device }) => restartDevice(device),
};

const FREQUENT_ACTION_NAMES = [
  "addEntry",
  "editEntry",
  "editEntry",
  "requestSync",
  "requestSync",
  "requestSync",
];

const scenarioArbitrary = fc.record({
  seed: fc.nat(),
  clockSkewsMs: fc.array(fc.constantFrom(0, -86_400_000, -2000, 3_600_000), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      actionName: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT_ACTION_NAMES),
      delayMs: fc.constantFrom(0, 50, 150, 1150, 6000),
    }),
    { maxLength: 60, size: "max" },
  ),
});

/** Runs `scenario` on three devices, then lets them sync without faults. */
async function runScenario({ seed, clockSkewsMs, steps }) {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_START_TIME);
  const random = createSeededRandom(seed);
  const cloud = createFakeCloud();
  const model = { winnersById: new Map(), sessions: [] };
  const devices = [];
  for (const deviceId of ["a", "b", "c"]) {
    const adapters = {
      cloudSync: createUnreliableCloudSync(cloud, random),
      system: { createId: () => deviceId },
    };
    devices.push(await launchSyncedDevice(cloud, adapters));
  }
  // An entry that every device has from the start makes conflicts frequent.
  await devices[0].painEntries.save(PAIN_ENTRY);
  await recordVersion(model, devices[0], PAIN_ENTRY.id, PAIN_ENTRY);
  await syncDevices(...devices);
  for (const device of devices) device.cloudSync.setFaultsEnabled(true);

  for (const [index, { deviceIndex, actionName, delayMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    // Whole minutes make ties frequent.
    const now = dayjs(Date.now() + clockSkewsMs[deviceIndex])
      .startOf("minute")
      .toISOString();
    const stepName = `step-${String(index).padStart(2, "0")}`;
    devices[deviceIndex] =
      (await ACTIONS[actionName]({ device, model, random, now, stepName })) ?? device;
    await advanceClock(delayMs / 1000);
  }

  for (const device of devices) device.cloudSync.setFaultsEnabled(false);
  await advanceClock(1);
  for (const { settings, sync } of devices) {
    if (!settings.store.getState().syncEnabled) await sync.turnOn();
  }
  await syncDevices(...devices, ...devices);

  const painEntries = [...model.winnersById.values()].flatMap(({ entry }) => entry ?? []);
  return { devices, expectedHistory: { sessions: model.sessions, painEntries } };
}

test("three devices converge on every session and on the last write to each pain entry", () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices, expectedHistory } = await runScenario(scenario);

      for (const device of devices) expect(await readHistory(device)).toEqual(expectedHistory);
    }),
    { seed: 1, numRuns: 60 },
  ));

test("the cloud ends with the content of current pain entries only", () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices, expectedHistory } = await runScenario(scenario);

      const records = devices[0].cloudSync.listTexts().flatMap((text) => JSON.parse(text).records);
      const getNotes = (entries) => new Set(entries.flatMap(({ note }) => note ?? []));
      expect(getNotes(records)).toEqual(getNotes(expectedHistory.painEntries));
    }),
    { seed: 2, numRuns: 40 },
  ));
