import { listMonthsBetween } from "@/domain/localDate";

/** Returns the records whose `localDate` is from `firstDate` to `lastDate`, inclusive. */
export async function listByDateRange(listByMonth, firstDate, lastDate) {
  const months = await Promise.all(listMonthsBetween(firstDate, lastDate).map(listByMonth));
  return months.flat().filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate);
}

/** Records with an `id`, stored under one key a month: `<name>/<YYYY-MM>`. */
export function createMonthlyCollection(recordStore, name, schema) {
  const listByMonth = (month) => recordStore.read(`${name}/${month}`, schema);
  const updateMonth = (month, transform) =>
    recordStore.update(`${name}/${month}`, schema, transform);

  return {
    listByMonth,
    updateMonth,

    /** Returns the months that have records, oldest first. */
    listMonths: () => recordStore.listKeySuffixes(`${name}/`),

    listByDateRange: (firstDate, lastDate) => listByDateRange(listByMonth, firstDate, lastDate),

    async find(month, id) {
      return (await listByMonth(month)).find((record) => record.id === id) ?? null;
    },

    upsert: (month, ...newRecords) =>
      updateMonth(month, (records) => {
        const newIds = new Set(newRecords.map(({ id }) => id));
        return [...records.filter(({ id }) => !newIds.has(id)), ...newRecords];
      }),
  };
}
