export function createInsightsService() {
  return {};
}
