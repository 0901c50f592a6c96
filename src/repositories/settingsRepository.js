import { z } from "zod";

import { MODES } from "@/domain/calibration";
import { NUDGE_DELAYS_SEC, NUDGE_STYLES } from "@/domain/session/nudgeSchedule";

const KEY = "settings";

export const DEFAULT_SETTINGS = {
  nudgeStyle: "both",
  volume: 0.6,
  nudgeDelaySec: 3,
  syncEnabled: false,
  healthEnabled: false,
  defaultMode: "earbud",
  onboardingDone: false,
};

const settingsSchema = z.object({
  nudgeStyle: z.enum(NUDGE_STYLES),
  volume: z.number().min(0).max(1),
  nudgeDelaySec: z.literal(NUDGE_DELAYS_SEC),
  syncEnabled: z.boolean(),
  healthEnabled: z.boolean(),
  defaultMode: z.enum(MODES),
  onboardingDone: z.boolean(),
});

export function createSettingsRepository({ recordStore }) {
  return {
    async read() {
      const [settings = DEFAULT_SETTINGS] = await recordStore.read(KEY, settingsSchema);
      return settings;
    },
    write: (settings) => recordStore.write(KEY, [settings]),
  };
}
