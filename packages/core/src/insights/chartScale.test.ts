import { buildSummaries } from '../../test/insights';
import { calculateChartScale } from './chartScale';

it('scales to the longest cycle', () => {
  expect(calculateChartScale(buildSummaries([28, 33, 30]))).toBe(33);
});

it('truncates a 600-day interval just above the other bars', () => {
  expect(calculateChartScale(buildSummaries([28, 600, 32]))).toBe(40);
});

it('truncates a 600-day interval that is the only complete cycle', () => {
  expect(calculateChartScale(buildSummaries([600]))).toBe(35);
});

it('does not truncate consistently long cycles', () => {
  expect(calculateChartScale(buildSummaries([70, 95, 80]))).toBe(95);
});
