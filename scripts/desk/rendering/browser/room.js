import {
  BackSide,
  BoxGeometry,
  Color,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  MeshLambertMaterial,
  Scene,
} from "three";

import { createSeededRandom } from "../../../../dev/seededRandom";

const BOX_COUNT = 60;
const SHADOW_BOUNDS_M = { left: -0.5, right: 0.5, top: 0.5, bottom: -0.5 };

function createBackgroundBoxes() {
  const { getFraction } = createSeededRandom(1);
  return Array.from({ length: BOX_COUNT }, () => {
    const geometry = new BoxGeometry(getFraction() / 2, getFraction() / 2, 0.1);
    const color = new Color(getFraction() / 2, getFraction() / 2, getFraction() / 2);
    const box = new Mesh(geometry, new MeshLambertMaterial({ color }));
    box.position.set(getFraction() * 5 - 2.5, getFraction() * 2.5 + 0.5, -2);
    return box;
  });
}

export function createRoom() {
  const walls = new Mesh(new BoxGeometry(5, 3.2, 5), new MeshLambertMaterial({ side: BackSide }));
  walls.position.y = 1.6;
  const ambientLight = new HemisphereLight(0xffffff, 0x887766);
  const keyLight = new DirectionalLight();
  Object.assign(keyLight.shadow.camera, SHADOW_BOUNDS_M);
  keyLight.shadow.normalBias = 0.004;
  const scene = new Scene().add(walls, ambientLight, keyLight, keyLight.target);
  scene.add(...createBackgroundBoxes());

  function setLighting(lighting, facePosition) {
    walls.material.color.set(lighting.wallColor);
    walls.material.emissive.set(lighting.isBacklit ? "white" : "black");
    ambientLight.intensity = lighting.ambientIntensity;
    keyLight.intensity = lighting.keyIntensity;
    keyLight.castShadow = Boolean(lighting.castsShadow);
    keyLight.position.set(...lighting.keyOffsetM).add(facePosition);
    keyLight.target.position.copy(facePosition);
  }

  return { scene, setLighting };
}
