import { Platform } from "react-native";
import { VisionCamera } from "react-native-vision-camera";

const STATUS_BY_PERMISSION = {
  authorized: "available",
  "not-determined": "cameraPrompt",
  denied: "cameraDenied",
  restricted: "cameraDenied",
};

/** Some Android cameras list depth too, but only iOS can synchronise it with colour frames. */
export function hasDepthStream(device) {
  return Platform.OS === "ios" && device.mediaTypes.includes("depth");
}

/** Resolves to a front camera, one with depth if possible, or to undefined. */
export async function findFrontCamera() {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const depthDevice = deviceFactory.cameraDevices.find(
    (device) => device.position === "front" && hasDepthStream(device),
  );
  return depthDevice ?? deviceFactory.getDefaultCamera("front");
}

export async function getCameraStatus() {
  // Android rejects the device list when its camera service is missing or disabled.
  const device = await findFrontCamera().catch(() => undefined);
  return device ? STATUS_BY_PERMISSION[VisionCamera.cameraPermissionStatus] : "noCamera";
}

export async function requestCameraPermission() {
  const status = await getCameraStatus();
  if (status !== "cameraPrompt") return status;
  // Android still reports "not-determined" after a first refusal, so the answer decides.
  return (await VisionCamera.requestCameraPermission()) ? "available" : "cameraDenied";
}
