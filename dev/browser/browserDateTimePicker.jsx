export function createBrowserDateTimePicker() {
  return {};
}
