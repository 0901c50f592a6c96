export function createFakeLiveActivity() {
  return {};
}
