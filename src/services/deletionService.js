export function createDeletionService() {
  return {};
}
