import { z } from "zod";

import { PRODUCT_IDS } from "@/domain/entitlement";

export const ENTITLEMENT_KEY = "entitlement";

const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime().optional(),
});

export function createEntitlementRepository({ recordStore }) {
  return {
    async read() {
      const [entitlement = null] = await recordStore.read(ENTITLEMENT_KEY, entitlementSchema);
      return entitlement;
    },
    write: (entitlement) => recordStore.write(ENTITLEMENT_KEY, [entitlement]),
  };
}
