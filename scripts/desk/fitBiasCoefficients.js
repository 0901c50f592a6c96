// An observation is `{ head, features, label }` for one frame: the uncorrected head, its bias
// features and the true values. An equation asks that `terms` · coefficients equals `target`.
import { Matrix, solve } from "ml-matrix";

import { getLeftAxis } from "@/domain/pose/headGeometry";
import { DEG_PER_RAD, getDotProduct, getVectorLength } from "@/domain/pose/vector";

const RIDGE_PENALTY = 0.05;
// Desk mode measures changes, so absolute values count only enough to keep them plausible.
const ABSOLUTE_WEIGHT = 0.1;

const scaleValues = (values, factor) => values.map((value) => value * factor);
const subtractValues = (a, b) => a.map((value, index) => value - b[index]);

function solveRidgeRegression(equations) {
  const terms = new Matrix(equations.map((equation) => equation.terms));
  const targets = Matrix.columnVector(equations.map((equation) => equation.target));
  const penalty = Matrix.eye(terms.columns).mul(RIDGE_PENALTY);
  const transposedTerms = terms.transpose();
  return solve(transposedTerms.mmul(terms).add(penalty), transposedTerms.mmul(targets)).to1DArray();
}

/**
 * The sine of the pitch is `−forwardAxis · referenceUpAxis`. The terms are that product's
 * derivatives by the pitch coefficients, then by the roll coefficients: after a turn, a roll error
 * in the reference becomes a pitch error.
 */
function createPitchEquations({ observation, reference }) {
  const { upAxis, forwardAxis } = observation.head;
  const pitchTerms = subtractValues(
    scaleValues(observation.features, getDotProduct(upAxis, reference.head.upAxis)),
    scaleValues(reference.features, getDotProduct(forwardAxis, reference.head.forwardAxis)),
  );
  const turnSine = getDotProduct(forwardAxis, getLeftAxis(reference.head));
  const truePitchRad = (observation.label.pitchDeg - reference.label.pitchDeg) / DEG_PER_RAD;
  const referenceTerms = scaleValues(reference.features, ABSOLUTE_WEIGHT);
  return [
    {
      terms: [...pitchTerms, ...scaleValues(reference.features, turnSine)],
      target: -Math.sin(truePitchRad) - getDotProduct(forwardAxis, reference.head.upAxis),
    },
    { terms: [...referenceTerms, ...referenceTerms.map(() => 0)], target: 0 },
  ];
}

function createScaleEquations({ observation, reference }) {
  const [equation, referenceEquation] = [observation, reference].map(
    ({ head, features, label }) => {
      const distanceM = getVectorLength(head.facePosition);
      return { terms: scaleValues(features, distanceM), target: label.faceDistanceM - distanceM };
    },
  );
  return [
    {
      terms: subtractValues(equation.terms, referenceEquation.terms),
      target: equation.target - referenceEquation.target,
    },
    {
      terms: scaleValues(referenceEquation.terms, ABSOLUTE_WEIGHT),
      target: referenceEquation.target * ABSOLUTE_WEIGHT,
    },
  ];
}

/** Returns `correctBias`'s coefficients for `pairs` of an `observation` and its `reference`. */
export function fitBiasCoefficients(pairs) {
  const angleCoefficients = solveRidgeRegression(pairs.flatMap(createPitchEquations));
  const featureCount = angleCoefficients.length / 2;
  return {
    pitch: angleCoefficients.slice(0, featureCount),
    roll: angleCoefficients.slice(featureCount),
    scale: solveRidgeRegression(pairs.flatMap(createScaleEquations)),
  };
}
