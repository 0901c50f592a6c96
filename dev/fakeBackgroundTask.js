export function createFakeBackgroundTask() {
  let isAllowed = true;
  let isRunning = false;
  return {
    async start() {
      isRunning = isAllowed;
      return isRunning;
    },
    async stop() {
      isRunning = false;
    },
    isRunning: () => isRunning,
    setAllowed(nextIsAllowed) {
      isAllowed = nextIsAllowed;
    },
  };
}
