import { unprojectKeypoints } from "@/domain/pose/headGeometry";
import { KEYPOINT } from "@/domain/pose/keypoints";
import { addVectors, DEG_PER_RAD, getVectorLength } from "@/domain/pose/vector";

const IMAGE = { width: 480, height: 640, focalLengthPx: 500 };
export const HEAD_DISTANCE_M = 0.55;
// Metres from the centre of a head that faces the camera. The other keypoints lie at the centre.
const HEAD_POINTS = {
  forehead: [0, -0.08, -0.01],
  chin: [0, 0.09, -0.01],
  noseBase: [0, 0.02, -0.03],
  rightOuterEye: [-0.045, -0.03, 0],
  leftOuterEye: [0.045, -0.03, 0],
  rightCheek: [-0.075, -0.01, 0.05],
  leftCheek: [0.075, -0.01, 0.05],
  rightJaw: [-0.07, 0.02, 0.05],
  leftJaw: [0.07, 0.02, 0.05],
};
const MODEL_Z_FLATTENING = 0.87;

function rotateAboutX([x, y, z], angleDeg) {
  const [cosine, sine] = [Math.cos(angleDeg / DEG_PER_RAD), Math.sin(angleDeg / DEG_PER_RAD)];
  return [x, y * cosine - z * sine, y * sine + z * cosine];
}

function rotateAboutY([x, y, z], angleDeg) {
  const [, rotatedX, rotatedZ] = rotateAboutX([y, x, z], angleDeg);
  return [rotatedX, y, rotatedZ];
}

/**
 * Returns the pipeline's points for a rigid head in `pose`, as seen by a model that multiplies z by
 * `zFlattening`.
 */
export function projectHead(pose, zFlattening = MODEL_Z_FLATTENING) {
  const { pitchDeg = 0, yawDeg = 0, dropM = 0, cameraBelowDeg = 0 } = pose;
  const toCameraFrame = (headPoint) => {
    const roomPoint = addVectors(rotateAboutY(rotateAboutX(headPoint, pitchDeg), yawDeg), [
      0,
      dropM,
      0,
    ]);
    return addVectors(rotateAboutX(roomPoint, -cameraBelowDeg), [0, 0, HEAD_DISTANCE_M]);
  };
  const centerDistanceM = getVectorLength(toCameraFrame([0, 0, 0]));

  const keypoints = Object.keys(KEYPOINT).map((name) => {
    const [x, y, z] = toCameraFrame(HEAD_POINTS[name] ?? [0, 0, 0]);
    const relativeZ = (getVectorLength([x, y, z]) / centerDistanceM - 1) * zFlattening;
    const centeredPixel = [x / z, y / z, relativeZ].map((value) => value * IMAGE.focalLengthPx);
    return addVectors(centeredPixel, [IMAGE.width / 2, IMAGE.height / 2, 0]);
  });
  return unprojectKeypoints(keypoints, IMAGE);
}
