/** `code` is "pending", "cancelled", "refused", "unreachable" or "failed". */
export function createBillingError(code, message) {
  return Object.assign(new Error(message), { code });
}
