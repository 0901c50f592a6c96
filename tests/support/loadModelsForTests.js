import { loadNodeModels } from "../../scripts/desk/loadNodeModels";

/** Returns an object that holds the real models while the calling file's tests run. */
export function loadModelsForTests() {
  const models = {};
  let inference;
  beforeAll(async () => {
    inference = await loadNodeModels();
    Object.assign(models, inference.models);
  });
  afterAll(() => inference.close());
  return models;
}
