export function createHealth() {
  return {};
}
