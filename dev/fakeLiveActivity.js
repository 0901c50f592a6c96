export function createFakeLiveActivity({ isSupported = true } = {}) {
  return { isSupported };
}
