export function createHealthService() {
  return {};
}
