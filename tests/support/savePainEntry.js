/** Stores a pain entry for the Date `date` through the service. `values` replace the defaults. */
export function savePainEntry({ services }, date, values) {
  const at = date.toISOString();
  return services.painLog.saveEntry({ id: at, at, area: "neck", intensity: 4, ...values });
}
