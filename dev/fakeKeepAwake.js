export function createFakeKeepAwake() {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}
