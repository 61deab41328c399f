export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

export function sumSquaredDeviations(values: readonly number[]): number {
  const mean = calculateMean(values);
  return calculateSum(values.map((value) => (value - mean) ** 2));
}

/** Returns the sample standard deviation. `values` needs at least two elements. */
export function calculateStandardDeviation(values: readonly number[]): number {
  return Math.sqrt(sumSquaredDeviations(values) / (values.length - 1));
}
