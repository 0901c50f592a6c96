import { Euler, MathUtils, Quaternion, Vector3 } from "three";
import { MeshoptDecoder } from "three/addons/libs/meshopt_decoder.module.js";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";

const EYES_TO_NOSE_BRIDGE_M = new Vector3(0, 0, 0.024);
const ARM_DIRECTIONS = { Left: [0.2, -1, 0.05], Right: [-0.2, -1, 0.05] };
// The face and the teeth name one morph target "h_expressions.NAME_h" and "h_teeth.t_NAME_h".
const MORPH_NAME_AFFIXES = /^h_expressions\.|^h_teeth\.t_|_h$/g;

const getPosition = (bone) => bone.getWorldPosition(new Vector3());
const getRotation = (bone) => bone.getWorldQuaternion(new Quaternion());

function createRotation({ pitchDeg = 0, yawDeg = 0, rollDeg = 0 }) {
  const anglesRad = [pitchDeg, yawDeg, rollDeg].map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(...anglesRad, "YXZ"));
}

/** Turns `bone` by `rotation`, which is in the room's frame. */
function rotateBone(bone, rotation) {
  bone.quaternion.copy(
    getRotation(bone.parent).invert().multiply(rotation).multiply(getRotation(bone)),
  );
}

function lowerArms(root) {
  for (const [side, direction] of Object.entries(ARM_DIRECTIONS)) {
    const arm = root.getObjectByName(`${side}Arm`);
    const from = getPosition(root.getObjectByName(`${side}ForeArm`)).sub(getPosition(arm));
    const to = new Vector3(...direction);
    rotateBone(arm, new Quaternion().setFromUnitVectors(from.normalize(), to.normalize()));
  }
}

function setExpression(root, expression) {
  root.traverse((mesh) => {
    for (const [name, index] of Object.entries(mesh.morphTargetDictionary ?? {})) {
      mesh.morphTargetInfluences[index] = expression[name.replace(MORPH_NAME_AFFIXES, "")] ?? 0;
    }
  });
}

/** Loads an avatar that faces +z. Its `setPose` returns the position of the nose bridge. */
export async function loadAvatar(url) {
  const { scene: root } = await new GLTFLoader().setMeshoptDecoder(MeshoptDecoder).loadAsync(url);
  for (const mesh of root.getObjectsByProperty("isMesh", true)) {
    Object.assign(mesh, { frustumCulled: false, castShadow: true, receiveShadow: true });
    mesh.material.metalness = 0;
  }
  lowerArms(root);

  const bones = ["Head", "LeftEye", "RightEye"].map((name) => root.getObjectByName(name));
  const restRotations = bones.map((bone) => bone.quaternion.clone());
  const [head, ...eyes] = bones;
  const eyeCenter = getPosition(eyes[0]).lerp(getPosition(eyes[1]), 0.5);
  const noseBridge = head.worldToLocal(eyeCenter.add(EYES_TO_NOSE_BRIDGE_M));

  function setPose({ offsetM = [0, 0, 0], gaze = {}, expression = {}, ...headAngles }) {
    root.position.set(...offsetM);
    bones.forEach((bone, index) => bone.quaternion.copy(restRotations[index]));
    eyes.forEach((eye) => rotateBone(eye, createRotation(gaze)));
    rotateBone(head, createRotation(headAngles));
    setExpression(root, expression);
    return head.localToWorld(noseBridge.clone());
  }

  return { root, setPose };
}
