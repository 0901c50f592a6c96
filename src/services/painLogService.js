export function createPainLogService() {
  return {};
}
