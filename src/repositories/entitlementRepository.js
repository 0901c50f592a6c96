import { z } from "zod";

export const ENTITLEMENT_KEY = "entitlement";

const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.enum(["weekly", "annual", "lifetime"]).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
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
