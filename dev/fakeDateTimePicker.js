export function createFakeDateTimePicker() {
  return {};
}
