// Every later release must open this fixture. Never regenerate it: add one for each new format.
import storedValues from "./fixtures/storageFormat1.json";
import { createFakeBilling } from "../dev/fakeBilling";
import { createFakeCloud, createFakeCloudSync } from "../dev/fakeCloudSync";
import { createMemoryStorage } from "../dev/fakeStorage";
import { advanceClock, installFakeClock } from "./support/fakeClock";
import { launchServices } from "./support/launchServices";
import { listTodaySessions } from "./support/sessionDriver";

const { markerId } = JSON.parse(storedValues.syncState).connection;
const getFixtureId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;

installFakeClock();

let adapters;
let services;

beforeEach(async () => {
  const billing = createFakeBilling();
  billing.setOffline(true);
  const cloud = { ...createFakeCloud(), markerIds: new Set([markerId]), nextSequence: 9 };
  ({ adapters, services } = await launchServices({
    billing,
    cloudSync: createFakeCloudSync({ cloud }),
    storage: createMemoryStorage(new Map(Object.entries(storedValues))),
  }));
});

test("keeps the settings", () => {
  expect(services.settings.store.getState()).toMatchObject({
    nudgeStyle: "tap",
    volume: 0.45,
    nudgeDelaySec: 10,
    syncEnabled: true,
    healthEnabled: true,
    defaultMode: "earbud",
    onboardingDone: true,
  });
});

test("keeps the calibration of each mode", () => {
  expect(services.calibrations.store.getState().current).toMatchObject([
    {
      mode: "camera",
      active: true,
      thresholdDeg: 10,
      referenceUpAxis: [0, -1, 0],
      deskReference: { faceDistanceM: expect.closeTo(0.55) },
    },
    { mode: "earbud", active: true, thresholdDeg: 14, neutralPitch: 4, earbudSide: "right" },
  ]);
});

test("keeps the cached entitlement", () => {
  expect(services.entitlement.store.getState()).toMatchObject({
    isPaid: true,
    productId: "annual",
  });
});

test("keeps today's usage", () => {
  expect(services.allowance.store.getState().checkInsUsed).toBe(2);
});

test("reads a session with its drifts", async () => {
  const record = await services.history.findSession({
    id: getFixtureId(4),
    localDate: "2026-12-30",
  });

  expect(record).toMatchObject({
    session: {
      mode: "earbud",
      startedAt: "2026-12-30T09:00:23.040Z",
      durationSec: 120,
      heldTallSec: 106,
    },
    driftEvents: [
      { startOffsetSec: 14, durationSec: 10, peakOffsetDeg: 20, shouldersFlag: false },
      { startOffsetSec: 54, durationSec: 4, peakOffsetDeg: 26, shouldersFlag: false },
    ],
  });
});

test("recovers the unsaved session with the drifts of its chunk", async () => {
  expect(await listTodaySessions({ services })).toMatchObject([
    { endReason: "interrupted", durationSec: 181, driftCount: 18 },
    { endReason: "user", durationSec: 90, driftCount: 1 },
  ]);
});

test("lists a month's pain entries without the moved and the deleted one", async () => {
  expect((await services.painLog.readPage()).days).toMatchObject([
    { localDate: "2027-01-08", entries: [{ area: "lowerBack", intensity: 0 }] },
    {
      localDate: "2027-01-05",
      entries: [{ area: "neck", note: 'ألم في الرقبة 😣\nAfter "calls"' }],
    },
  ]);
});

test("lists a moved pain entry under its new month", async () => {
  expect((await services.painLog.readPage("2026-12")).days).toMatchObject([
    { localDate: "2026-12-29", entries: [{ note: "Moved to December" }] },
  ]);
});

test("writes the queued session to the health store", () => {
  expect(adapters.health.listRecords()).toContainEqual({
    sessionId: getFixtureId(8),
    start: new Date("2027-01-08T07:00:43.200Z"),
    end: new Date("2027-01-08T07:02:03.200Z"),
  });
});

test("resumes the download at the stored cursor", async () => {
  const pull = jest.spyOn(adapters.cloudSync, "pull");

  await advanceClock(2);

  expect(pull).toHaveBeenNthCalledWith(1, "8", { markerId, isLocalOnly: false });
});

test("uploads only the queued pain entry and the recovered session", async () => {
  await advanceClock(2);

  expect(adapters.cloudSync.listTexts().flatMap((text) => JSON.parse(text).records)).toMatchObject([
    { area: "lowerBack", deviceId: getFixtureId(3) },
    { endReason: "interrupted" },
  ]);
});

test("quarantines nothing", async () => {
  await advanceClock(2);
  await services.insights.getSummary("month", "2027-01-08");
  // A new connection reads every stored record, archived calibrations included.
  await services.sync.turnOn();
  await advanceClock(2);

  const keys = await adapters.storage.getAllKeys();
  expect(keys.filter((key) => key.startsWith("quarantine/"))).toEqual([]);
});
