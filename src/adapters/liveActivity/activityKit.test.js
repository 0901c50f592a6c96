import { createLiveActivity } from "expo-widgets";

import { createActivityKit } from "./activityKit";
import { ACTIVITY_THEME } from "./activityTheme";

jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn() }));

const CONTENT = { heldTallText: "2:47" };
const EXPECTED_PROPS = { heldTallText: "2:47", theme: ACTIVITY_THEME };
const STALE_DATE = new Date("2027-01-08T09:00:15Z");

const createActivityMock = () => ({ update: jest.fn(), end: jest.fn() });

function createAdapter(activities = []) {
  const factory = { start: jest.fn(createActivityMock), getInstances: () => activities };
  createLiveActivity.mockReturnValue(factory);
  return { factory, adapter: createActivityKit() };
}

test("starts an activity that links to the session screen", async () => {
  const { factory, adapter } = createAdapter();

  await adapter.start(CONTENT, STALE_DATE);

  expect(factory.start).toHaveBeenCalledWith(EXPECTED_PROPS, "aplomb://session", STALE_DATE);
});

test("turns the synchronous exception of a refused start into a rejection", async () => {
  const { factory, adapter } = createAdapter();
  factory.start.mockImplementation(() => {
    throw new Error("LiveActivitiesNotSupportedException");
  });

  await expect(adapter.start(CONTENT, STALE_DATE)).rejects.toThrow("NotSupported");
});

test("updates the content and the stale date", async () => {
  const activity = createActivityMock();
  const { adapter } = createAdapter([activity]);

  await adapter.update(CONTENT, STALE_DATE);

  expect(activity.update).toHaveBeenCalledWith(EXPECTED_PROPS, STALE_DATE);
});

test("does not update an activity that the user has dismissed", async () => {
  const activity = createActivityMock();
  const { factory, adapter } = createAdapter([]);
  factory.start.mockReturnValue(activity);
  await adapter.start(CONTENT, STALE_DATE);

  await adapter.update(CONTENT, STALE_DATE);

  expect(activity.update).not.toHaveBeenCalled();
});

test("immediately ends every activity, although this process started none", async () => {
  const activities = [createActivityMock(), createActivityMock()];
  const { adapter } = createAdapter(activities);

  await adapter.endAll();

  expect(activities.map(({ end }) => end.mock.calls)).toEqual([[["immediate"]], [["immediate"]]]);
});
