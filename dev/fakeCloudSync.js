export function createFakeCloudSync() {
  return {};
}
