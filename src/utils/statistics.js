export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

export function getStandardDeviation(values) {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}
