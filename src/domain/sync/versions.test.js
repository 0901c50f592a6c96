import { selectNewerVersions, selectSupersededVersions } from "./versions";

const VERSION = { id: "entry", updatedAt: "2027-01-08T08:00:00Z", deviceId: "b" };

test("the later instant wins, whatever its precision and device id", () => {
  const laterVersion = { id: "entry", updatedAt: "2027-01-08T08:00:00.001Z", deviceId: "a" };

  expect(selectNewerVersions([laterVersion], [VERSION])).toEqual([laterVersion]);
});

test("the greater device id wins a tie", () => {
  const candidates = ["a", "c"].map((deviceId) => ({ ...VERSION, deviceId }));

  expect(selectNewerVersions(candidates, [VERSION])).toEqual([{ ...VERSION, deviceId: "c" }]);
});

test("two copies of one version do not supersede each other", () => {
  expect(selectSupersededVersions([VERSION, { ...VERSION }])).toEqual([]);
});
