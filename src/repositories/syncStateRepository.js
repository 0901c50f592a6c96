import { z } from "zod";

import { SYNC_FORMAT_VERSION } from "@/domain/sync/batch";

const STATE_KEY = "syncState";
// The cursor can grow with history, so it is apart from the state, which start-up reads.
const CURSOR_KEY = "syncCursor";

/** The errors that turn sync off. */
export const STOP_REASONS = ["copyMissing", "accountChanged"];

const INITIAL_STATE = { deviceId: null, connection: null, stopReason: null };
const INITIAL_CURSOR = { since: null, hasNewerFormat: false };

const stateSchema = z.object({
  deviceId: z.string().min(1),
  connection: z.looseObject({ isLocalOnly: z.boolean() }).nullable(),
  stopReason: z.enum(STOP_REASONS).nullable(),
});

const cursorSchema = z.object({ format: z.int(), since: z.string(), hasNewerFormat: z.boolean() });

export function createSyncStateRepository({ recordStore }) {
  return {
    async read() {
      const [state = INITIAL_STATE] = await recordStore.read(STATE_KEY, stateSchema);
      return state;
    },
    write: (state) => recordStore.write(STATE_KEY, [state]),

    /** Discards a cursor of another sync format, so that the batches it skipped are read. */
    async readCursor() {
      const [cursor] = await recordStore.read(CURSOR_KEY, cursorSchema);
      return cursor?.format === SYNC_FORMAT_VERSION ? cursor : INITIAL_CURSOR;
    },
    writeCursor: (cursor) =>
      recordStore.write(CURSOR_KEY, [{ ...cursor, format: SYNC_FORMAT_VERSION }]),
    clearCursor: () => recordStore.write(CURSOR_KEY, []),
  };
}
