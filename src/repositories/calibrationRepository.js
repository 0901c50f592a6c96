import { z } from "zod";

import { MAX_THRESHOLD_DEG, MIN_THRESHOLD_DEG, MODES } from "@/domain/calibration";
import { getMonth } from "@/domain/localDate";

import { createMonthlyCollection } from "./storage/monthlyCollection";

const KIND = "calibrations";
const CURRENT_KEY = "currentCalibrations";

const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);

const calibrationSchema = z.object({
  id: z.string().min(1),
  mode: z.enum(MODES),
  neutralPitch: z.number(),
  noise: z.number().nonnegative(),
  thresholdDeg: z.number().min(MIN_THRESHOLD_DEG).max(MAX_THRESHOLD_DEG),
  capturedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  active: z.boolean(),
  earbudSide: z.enum(["left", "right"]).nullish(),
  referenceUpAxis: vectorSchema.optional(),
  deskReference: z.record(z.string(), z.union([z.number(), vectorSchema, z.null()])).optional(),
});

/**
 * Every calibration goes into a monthly archive as inactive. The latest for each sensor is also
 * under one small key, which alone says what is active and is all that start-up reads.
 */
export function createCalibrationRepository({ recordStore, lockHistory, syncQueue }) {
  const archive = createMonthlyCollection(recordStore, KIND, calibrationSchema);

  return {
    listCurrent: () => recordStore.read(CURRENT_KEY, calibrationSchema),

    // The lock keeps this write behind an earlier `addToArchive`.
    writeCurrent: (calibrations) => lockHistory(() => recordStore.write(CURRENT_KEY, calibrations)),

    addToArchive: (calibration) =>
      lockHistory(async () => {
        const month = getMonth(calibration.createdAt);
        await syncQueue.add(KIND, [month]);
        await archive.upsert(month, { ...calibration, active: false });
      }),

    replica: {
      schema: calibrationSchema.extend({ active: z.literal(false) }),
      isInMonth: (calibration, month) => getMonth(calibration.createdAt) === month,
      listMonths: archive.listMonths,
      listRecords: archive.listByMonth,
      upsertRecords: (month, calibrations) => archive.upsert(month, ...calibrations),
    },
  };
}
