import dayjs from "dayjs";
import duration from "dayjs/plugin/duration";

dayjs.extend(duration);

/** The id of each product in App Store Connect and Play Console, in display order. */
export const STORE_PRODUCT_IDS = {
  annual: "app.aplomb.posture.annual",
  weekly: "app.aplomb.posture.weekly",
  lifetime: "app.aplomb.posture.lifetime",
};

/** Returns the app's id for `storeProductId`, or undefined for an unknown product. */
export function findProductId(storeProductId) {
  return Object.keys(STORE_PRODUCT_IDS).find((id) => STORE_PRODUCT_IDS[id] === storeProductId);
}

/** Returns the whole days in `isoPeriod`, an ISO 8601 duration such as "P1W". */
export function countPeriodDays(isoPeriod) {
  return Math.floor(dayjs.duration(isoPeriod).asDays());
}
