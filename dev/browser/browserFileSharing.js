export function createBrowserFileSharing() {
  return {};
}
