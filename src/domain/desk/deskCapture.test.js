import { summarizeDeskCapture } from "./deskCapture";
import { createFakeDeskSample } from "../../../dev/fakeDepthPose";

const samples = [-22, -18].map((pitchDeg) => createFakeDeskSample({ pitchDeg }));

test("measures each sample against the capture's mean direction", () => {
  expect(summarizeDeskCapture(samples).pitchesDeg).toEqual([expect.closeTo(-2), expect.closeTo(2)]);
});

test("stores no depth reference for a camera without depth", () => {
  expect(summarizeDeskCapture(samples).deskReference).toEqual({
    faceDistanceM: 0.55,
    depthFaceDistanceM: null,
    depthUpAxis: null,
  });
});
