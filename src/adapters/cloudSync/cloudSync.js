export function createCloudSync() {
  return {};
}
