function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** Wraps `models` so that `recording` lists, by model name, the outputs that each run gave. */
export function recordModels(models) {
  const recording = mapValues(models, () => []);
  const recordingModels = mapValues(models, (model, modelName) => ({
    runSync(inputs) {
      const outputs = model.runSync(inputs);
      recording[modelName].push(outputs.slice(0, 2));
      return outputs;
    },
  }));
  return { recordingModels, recording };
}

/** Returns models that answer with the outputs of `recording`, in order, without any inference. */
export function replayModels(recording) {
  return mapValues(recording, (runs) => {
    const iterator = runs.values();
    return { runSync: () => iterator.next().value };
  });
}
