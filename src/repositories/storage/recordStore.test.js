import { z } from "zod";

import { createRecordStore } from "./recordStore";
import { createWriteQueue } from "./writeQueue";
import { createFakeStorage, createMemoryStorage } from "../../../dev/fakeStorage";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";

const schema = z.object({ id: z.number() });

installFakeClock();

function createStoreOver(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = createFakeStorage(createMemoryStorage(values));
  const recordStore = createRecordStore(createWriteQueue(storage, jest.fn()), jest.fn());
  return { values, storage, recordStore };
}

describe("an unreadable record", () => {
  const DAMAGED_VALUE = '{"id":1}\n{"id":\n{"id":"three"}\n{"id":4}';

  test("does not hide the other records", async () => {
    const { recordStore } = createStoreOver({ items: DAMAGED_VALUE });

    expect(await recordStore.read("items", schema)).toEqual([{ id: 1 }, { id: 4 }]);
  });

  test("is quarantined verbatim before its key is rewritten", async () => {
    const { recordStore, values } = createStoreOver({ items: DAMAGED_VALUE });

    await recordStore.update("items", schema, () => [{ id: 5 }]);

    expect(values.get("quarantine/items")).toBe('{"id":\n{"id":"three"}');
  });

  test("does not replace an earlier quarantined record", async () => {
    const { recordStore, values } = createStoreOver({ items: "new", "quarantine/items": "old" });

    await recordStore.read("items", schema);

    expect(values.get("quarantine/items")).toBe("old\nnew");
  });

  test("stays in place while the quarantine cannot be written", async () => {
    const { recordStore, storage, values } = createStoreOver({ items: "damaged" });
    storage.setFull(true);

    await recordStore.read("items", schema);

    expect(values.get("items")).toBe("damaged");
  });
});

test("does not overwrite a key that it cannot read", async () => {
  const { recordStore, storage, values } = createStoreOver({ items: '{"id":1}' });
  storage.setUnreadable(true);

  await expect(recordStore.update("items", schema, () => [])).rejects.toThrow("unreadable");
  expect(values.get("items")).toBe('{"id":1}');
});

describe("a failed write", () => {
  async function createStoreWithFailedWrite() {
    const context = createStoreOver({ source: '{"id":1}' });
    context.storage.setFull(true);
    await context.recordStore.write("destination", [{ id: 1 }]);
    return context;
  }

  test("is visible to reads", async () => {
    const { recordStore } = await createStoreWithFailedWrite();

    expect(await recordStore.read("destination", schema)).toEqual([{ id: 1 }]);
  });

  test("blocks the writes after it", async () => {
    const { recordStore, values } = await createStoreWithFailedWrite();

    await recordStore.write("source", []);

    expect(values.get("source")).toBe('{"id":1}');
  });

  test("is retried without a further request", async () => {
    const { storage, values } = await createStoreWithFailedWrite();

    storage.setFull(false);
    await advanceClock(15);

    expect(values.get("destination")).toBe('{"id":1}');
  });
});
