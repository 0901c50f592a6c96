import { createInputTensor, fillInputTensor } from "./crop";

/** Pairs `model`, which has `runSync`, with an input tensor that every run reuses. */
export function createModelRunner(model, inputSize, minInputValue) {
  "worklet";
  return { model, tensor: createInputTensor(inputSize, minInputValue) };
}

/**
 * Runs the model on `crop`. All three models output coordinates first and scores second. The next
 * run overwrites both arrays.
 */
export function runModel({ model, tensor }, image, crop, gain) {
  "worklet";
  fillInputTensor(tensor, image, crop, gain);
  const outputs = model.runSync([tensor.values.buffer]);
  // The tensor outlives the frame, and must not keep its pixels.
  tensor.values.fill(0);
  return { coordinates: new Float32Array(outputs[0]), scores: new Float32Array(outputs[1]) };
}
