export function createLiveActivity() {
  return {};
}
