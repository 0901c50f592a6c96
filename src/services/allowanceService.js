import { createStore } from "zustand/vanilla";

import { addCheckIn, FREE_CHECK_INS_PER_DAY, getCheckInsUsed } from "@/domain/allowance";

/** Counts today's check-ins and decides whether another may start. */
export function createAllowanceService({ repositories, calendar, entitlement }) {
  let dailyUsages = [];
  const store = createStore(deriveState);

  function deriveState() {
    const checkInsUsed = getCheckInsUsed(dailyUsages, calendar.store.getState().today);
    const canStart = entitlement.store.getState().isPaid || checkInsUsed < FREE_CHECK_INS_PER_DAY;
    return { checkInsUsed, canStart };
  }

  const publishState = () => store.setState(deriveState());
  calendar.store.subscribe(publishState);
  entitlement.store.subscribe(publishState);

  return {
    store,
    async load() {
      dailyUsages = await repositories.dailyUsage.list();
      publishState();
    },
    recordCheckIn(date) {
      dailyUsages = addCheckIn(dailyUsages, date);
      publishState();
      return repositories.dailyUsage.write(dailyUsages);
    },
  };
}
