export function createLiveActivityService() {
  return {};
}
