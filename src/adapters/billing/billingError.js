/** `code` is "pending", "cancelled", "refused", "unreachable" or "failed". */
export function createBillingError(code, message) {
  return Object.assign(new Error(message), { code });
}

/**
 * Returns `callNative(functionName, ...args)` for `nativeModule`. It rejects with a billing error,
 * whose code `errorCodes` maps from the native one.
 */
export function createNativeCaller(nativeModule, errorCodes) {
  return async function callNative(functionName, ...args) {
    try {
      return await nativeModule[functionName](...args);
    } catch (error) {
      throw createBillingError(errorCodes[error.code] ?? "failed", error.message);
    }
  };
}
