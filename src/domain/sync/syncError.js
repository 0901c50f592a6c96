/**
 * A sync failure with a known cause. `code` is "offline", "notSignedIn", "storageFull",
 * "directoryUnavailable", "copyMissing", "accountChanged" or "failed".
 */
export class SyncError extends Error {
  constructor(code, message, { cause, retryAfterMs = 0 } = {}) {
    super(message, { cause });
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function getSyncErrorCode(error) {
  return error instanceof SyncError ? error.code : "failed";
}
