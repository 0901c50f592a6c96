import { FREE_LIMIT_SEC } from "@/domain/allowance";
import { findActiveCalibration } from "@/domain/calibration";

/** Returns the session engine's `rules` for `mode` under the current settings and tier. */
export function getSessionRules({ calibrations, entitlement, settings }, mode) {
  return {
    thresholdDeg: findActiveCalibration(calibrations.store.getState().current, mode).thresholdDeg,
    nudgeDelaySec: settings.store.getState().nudgeDelaySec,
    limitSec: entitlement.store.getState().isPaid ? null : FREE_LIMIT_SEC,
  };
}

/** Calls `listener(rules)` when the rules of the active session in `sessionStore` may differ. */
export function onSessionRulesChange(dependencies, sessionStore, listener) {
  function notifyListener() {
    const { isActive, mode, limitSec } = sessionStore.getState();
    if (!isActive) return;
    const rules = getSessionRules(dependencies, mode);
    // A lapse never shortens a running session.
    listener(limitSec === null ? { ...rules, limitSec } : rules);
  }

  const { calibrations, entitlement, settings } = dependencies;
  for (const { store } of [calibrations, entitlement, settings]) store.subscribe(notifyListener);
}
