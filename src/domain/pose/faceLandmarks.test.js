import { FACE_INPUT_SIZE, fitLandmarks } from "./faceLandmarks";
import { createModelRunner } from "./inference";
import { renderPortraits } from "../../../scripts/desk/renderPortraits";
import { loadModelsForTests } from "../../../tests/support/loadModelsForTests";

const models = loadModelsForTests();

test("a mirrored fit puts every keypoint where a direct fit does", async () => {
  const runner = createModelRunner(models.face, FACE_INPUT_SIZE, 0);
  const image = await renderPortraits([{ faceX: 330, faceY: 300 }]);
  const crop = { centerX: 330, centerY: 300, sizePx: 240, angleRad: 0.2 };
  const expectedKeypoints = fitLandmarks(runner, image, crop, { isMirrored: false }).keypoints;

  const { keypoints } = fitLandmarks(runner, image, crop, { isMirrored: true });

  const distancesPx = keypoints.map(([x, y], index) =>
    Math.hypot(x - expectedKeypoints[index][0], y - expectedKeypoints[index][1]),
  );
  expect(Math.max(...distancesPx)).toBeLessThan(6);
});
