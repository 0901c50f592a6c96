export function createFileSharing() {
  return {};
}
