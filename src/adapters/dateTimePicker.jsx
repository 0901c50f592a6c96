export function createDateTimePicker() {
  return {};
}
