// Runs in Chromium, on behalf of scripts/renderDesk.js.
import {
  FloatType,
  MathUtils,
  MeshDepthMaterial,
  PerspectiveCamera,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
} from "three";

import { loadAvatar } from "./avatar";
import { createRoom } from "./room";
import { COLOR_SIZE, DEPTH_SIZE, FOCAL_LENGTH_PX } from "../frameFormat";

const NEAR_M = 0.05;
const FAR_M = 20;

const fieldOfViewDeg = MathUtils.radToDeg(2 * Math.atan(COLOR_SIZE.height / 2 / FOCAL_LENGTH_PX));
const aspectRatio = COLOR_SIZE.width / COLOR_SIZE.height;
const camera = new PerspectiveCamera(fieldOfViewDeg, aspectRatio, NEAR_M, FAR_M);
const renderer = new WebGLRenderer({ antialias: true });
renderer.setSize(COLOR_SIZE.width, COLOR_SIZE.height);
renderer.shadowMap.enabled = true;
const depthTarget = new WebGLRenderTarget(DEPTH_SIZE.width, DEPTH_SIZE.height, { type: FloatType });
const depthMaterial = new MeshDepthMaterial();
const { scene, setLighting } = createRoom();
let avatar;

function positionCamera({ belowDeg, sideDeg, distanceM, aimOffsetM }, facePosition) {
  const [polarRad, azimuthRad] = [90 + belowDeg, sideDeg].map(MathUtils.degToRad);
  camera.position.setFromSphericalCoords(distanceM, polarRad, azimuthRad).add(facePosition);
  camera.lookAt(new Vector3(...aimOffsetM).add(facePosition));
}

function renderColorPng() {
  scene.overrideMaterial = null;
  renderer.setRenderTarget(null);
  renderer.render(scene, camera);
  return renderer.domElement.toDataURL().split(",")[1];
}

/** Returns millimetres along the optical axis, with the bottom row first. */
function renderDepthsMm() {
  scene.overrideMaterial = depthMaterial;
  renderer.setRenderTarget(depthTarget);
  renderer.render(scene, camera);
  const { width, height } = DEPTH_SIZE;
  const pixels = new Float32Array(width * height * 4);
  renderer.readRenderTargetPixels(depthTarget, 0, 0, width, height, pixels);
  return Array.from({ length: width * height }, (_, index) =>
    Math.round((1000 * NEAR_M * FAR_M) / (NEAR_M + pixels[index * 4] * (FAR_M - NEAR_M))),
  );
}

export async function addAvatar(url) {
  avatar = await loadAvatar(url);
  scene.add(avatar.root);
}

/** The depths are JSON, since Playwright transfers a long array slowly. */
export function renderFrame(frame) {
  const neutralPosition = avatar.setPose({});
  positionCamera(frame.camera, neutralPosition);
  setLighting(frame.lighting, neutralPosition);
  avatar.root.visible = frame.hasFace;
  return {
    faceDistanceM: avatar.setPose(frame.pose).distanceTo(camera.position),
    pngBase64: renderColorPng(),
    depthsJson: JSON.stringify(renderDepthsMm()),
  };
}
