export function createLiveActivityService({ adapters }) {
  return { isSupported: adapters.liveActivity.isSupported };
}
