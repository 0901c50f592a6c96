export function createSyncService() {
  return {};
}
