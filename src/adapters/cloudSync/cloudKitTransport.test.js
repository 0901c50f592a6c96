import { requireNativeModule } from "expo";

import { createCloudKitTransport } from "./cloudKitTransport";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const createFailure = (errorCode, retryAfterSec = 0) => ({ errorCode, retryAfterSec });

/** A change token is an index into the log of saved ids. */
function createZoneMock() {
  let textsById = null;
  const savedIds = [];
  const requireZone = (operation) =>
    jest.fn(async (...args) => (textsById ? operation(...args) : createFailure(26)));

  return {
    getAccountId: jest.fn(async () => ({ value: "account-1" })),
    async createZone() {
      textsById ??= new Map();
      return { value: "History" };
    },
    deleteZone: requireZone(() => {
      textsById = null;
      return { value: "History" };
    }),
    fetchRecord: requireZone((id) =>
      textsById.has(id) ? { value: { id, text: textsById.get(id) } } : createFailure(11),
    ),
    deleteRecord: requireZone((id) => (textsById.delete(id) ? { value: id } : createFailure(11))),
    saveRecords: requireZone((newTextsById) => {
      for (const [id, text] of Object.entries(newTextsById)) textsById.set(id, text);
      savedIds.push(...Object.keys(newTextsById));
      return { value: Object.keys(newTextsById) };
    }),
    fetchChanges: requireZone((token, limit) => {
      const endIndex = Math.min(Number(token) + limit, savedIds.length);
      const records = savedIds
        .slice(Number(token), endIndex)
        .filter((id) => textsById.has(id))
        .map((id) => ({ id, text: textsById.get(id) }));
      return {
        value: { records, token: String(endIndex), moreComing: endIndex < savedIds.length },
      };
    }),
  };
}

let zone;
let transport;
let connection;
beforeEach(async () => {
  zone = createZoneMock();
  requireNativeModule.mockReturnValue(zone);
  transport = createCloudKitTransport();
  connection = await transport.connect();
  zone.saveRecords.mockClear();
});

const listRequestSizes = () =>
  zone.saveRecords.mock.calls.map(([textsById]) => Object.keys(textsById).length);

test("pulls the batches that follow the cursor, and no marker", async () => {
  await transport.push(["first"], connection);
  const { cursor } = await transport.pull(null, connection);
  const [id] = await transport.push(["second"], await transport.connect());

  expect((await transport.pull(cursor, connection)).batches).toEqual([{ id, text: "second" }]);
});

test("reports that more pages follow", async () => {
  await transport.push(Array(150).fill("batch"), connection);

  expect((await transport.pull(null, connection)).hasMore).toBe(true);
});

test("pulls from the start when the change token has expired", async () => {
  await transport.push(["first"], connection);
  const { cursor } = await transport.pull(null, connection);
  zone.fetchChanges.mockResolvedValueOnce(createFailure(21));

  expect((await transport.pull(cursor, connection)).batches).toMatchObject([{ text: "first" }]);
});

test("limits the record count of a request", async () => {
  await transport.push(Array(250).fill("batch"), connection);

  expect(listRequestSizes()).toEqual([100, 100, 50]);
});

test("limits the size of a request", async () => {
  await transport.push(Array(3).fill("x".repeat(400_000)), connection);

  expect(listRequestSizes()).toEqual([2, 1]);
});

test("deletes batches, even if one is already gone", async () => {
  const [firstId] = await transport.push(["first", "second"], connection);

  await transport.deleteBatches(["unknown", firstId], connection);

  expect((await transport.pull(null, connection)).batches).toMatchObject([{ text: "second" }]);
});

test.each([
  [3, "offline"],
  [4, "offline"],
  [9, "notSignedIn"],
  [25, "storageFull"],
  [26, "copyMissing"],
  [28, "copyMissing"],
  [1, "failed"],
])("reports CKError %i as %s", async (errorCode, code) => {
  zone.saveRecords.mockResolvedValueOnce(createFailure(errorCode));

  await expect(transport.push(["batch"], connection)).rejects.toMatchObject({ code });
});

test("passes on the retry delay of a rate limit", async () => {
  zone.fetchChanges.mockResolvedValueOnce(createFailure(7, 30));

  await expect(transport.pull(null, connection)).rejects.toMatchObject({ retryAfterMs: 30_000 });
});

test("refuses to push into a zone that was deleted and created again", async () => {
  await transport.deleteCloudCopy(connection);
  await transport.connect();

  await expect(transport.push(["batch"], connection)).rejects.toMatchObject({
    code: "copyMissing",
  });
});

test("treats a zone that is already gone as deleted", async () => {
  await transport.deleteCloudCopy(connection);

  await expect(transport.deleteCloudCopy(connection)).resolves.toBeUndefined();
});

test.each([
  ["push to", () => transport.push(["batch"], connection)],
  ["pull from", () => transport.pull(null, connection)],
  ["delete the copy of", () => transport.deleteCloudCopy(connection)],
])("refuses to %s another account", async (_, callTransport) => {
  zone.getAccountId.mockResolvedValue({ value: "account-2" });

  await expect(callTransport()).rejects.toMatchObject({ code: "accountChanged" });
});
