import { getHeadAxes } from "./headGeometry";
import { getPitchDeg } from "./pitch";
import { projectHead } from "../../../tests/support/projectHead";

function getPitchChangeDeg(pose) {
  const { upAxis } = getHeadAxes(projectHead({ cameraBelowDeg: pose.cameraBelowDeg }));
  return getPitchDeg(getHeadAxes(projectHead(pose)).forwardAxis, upAxis);
}

test.each([-10, 15, 30])("measures a nod of %i° from a phone below eye level", (pitchDeg) => {
  expect(getPitchChangeDeg({ pitchDeg, cameraBelowDeg: 25 })).toBeCloseTo(pitchDeg, 1);
});

test("does not read sitting 6 cm lower as pitch", () => {
  expect(getPitchChangeDeg({ dropM: 0.06 })).toBeCloseTo(0, 1);
});

test("measures a nod while the head is turned", () => {
  expect(getPitchChangeDeg({ pitchDeg: 15, yawDeg: 30, cameraBelowDeg: 25 })).toBeCloseTo(15, 1);
});
