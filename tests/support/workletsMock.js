// Stands in for react-native-worklets. Like a real worklet runtime, it evaluates the source that
// the Babel plugin generated against a copy of the closure. So a missing "worklet" directive, a use
// before definition or state that is shared with the caller fails here as it would on a phone.

const remoteFunctions = new WeakMap();

function scheduleOnRN(remoteFunction, ...args) {
  remoteFunctions.get(remoteFunction)(...args);
}

function createRemoteFunction(target) {
  const remoteFunction = () => {
    throw new Error(`A worklet called ${target.name}, which is not a worklet.`);
  };
  remoteFunctions.set(remoteFunction, target);
  return remoteFunction;
}

function copyToRuntime(value) {
  if (value === scheduleOnRN || value?.isHybridObject) return value;
  if (typeof value === "function") {
    if (!value.__workletHash) return createRemoteFunction(value);
    const worklet = new Function(`return (${value.__initData.code})`)();
    return worklet.bind({ __closure: copyToRuntime(value.__closure) });
  }
  if (Array.isArray(value)) return value.map(copyToRuntime);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyToRuntime(item)]));
}

function scheduleOnRuntime({ thread }, worklet) {
  thread.isCurrent = true;
  copyToRuntime(worklet)();
  thread.isCurrent = false;
}

module.exports = { scheduleOnRN, scheduleOnRuntime };
