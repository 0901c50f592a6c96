import { createStore } from "zustand/vanilla";

import { activateCalibration, findActiveCalibration, hasSameSensor } from "@/domain/calibration";

/** Holds `current`: the latest calibration for the camera and for each earbud side. */
export function createCalibrationService({ adapters, repositories, notices }) {
  const store = createStore(() => ({ current: [] }));

  function createCalibration(fields) {
    const createdAt = new Date().toISOString();
    const id = adapters.system.createId();
    return { capturedAt: createdAt, ...fields, id, createdAt, updatedAt: createdAt };
  }

  /** Makes a new calibration from `fields` the active one of its mode. */
  async function save(fields) {
    const { mode, thresholdDeg } = fields;
    // The threshold belongs to the mode, so the other earbud's calibration gets it too.
    const otherSideUpdates = store
      .getState()
      .current.filter((other) => other.mode === mode && !hasSameSensor(other, fields))
      .filter((other) => other.thresholdDeg !== thresholdDeg)
      .map((other) => ({ ...other, thresholdDeg }));
    const newCalibrations = [...otherSideUpdates, fields].map(createCalibration);

    const current = newCalibrations.reduce(activateCalibration, store.getState().current);
    store.setState({ current });
    try {
      await Promise.all([
        ...newCalibrations.map(repositories.calibrations.addToArchive),
        repositories.calibrations.writeCurrent(current),
      ]);
    } catch {
      notices.show("storage.readFailed", { tone: "error" });
    }
  }

  async function setThreshold(mode, thresholdDeg) {
    const activeCalibration = findActiveCalibration(store.getState().current, mode);
    if (activeCalibration.thresholdDeg !== thresholdDeg) {
      await save({ ...activeCalibration, thresholdDeg });
    }
  }

  async function load() {
    store.setState({ current: await repositories.calibrations.listCurrent() });
  }

  return { store, load, save, setThreshold };
}
