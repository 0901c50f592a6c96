import { z } from "zod";

import { DAILY_USAGE_KEY } from "./dailyUsageRepository";
import { ENTITLEMENT_KEY } from "./entitlementRepository";
import { FORMAT_KEY } from "./storage/formatVersion";

const REQUEST_KEY = "deletionRequest";
const RETAINED_KEYS = [FORMAT_KEY, ENTITLEMENT_KEY, DAILY_USAGE_KEY];

const requestSchema = z.object({ isPending: z.literal(true) });

/** Deletes all data in two steps, so that the next launch finishes an interrupted deletion. */
export function createDeletionRepository({ recordStore, events, lockHistory }) {
  return {
    writeRequest: () => recordStore.write(REQUEST_KEY, [{ isPending: true }]),

    async finishPendingRequest() {
      const [request] = await recordStore.read(REQUEST_KEY, requestSchema);
      if (!request) return;
      await lockHistory(async () => {
        await recordStore.removeAllExcept([...RETAINED_KEYS, REQUEST_KEY]);
        await recordStore.removeAllExcept(RETAINED_KEYS);
      });
      events.emit("historyChanged", { isDeleted: true });
    },
  };
}
