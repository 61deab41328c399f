// SKELETON
export type TimePicker = object;

export function createTimePicker(): TimePicker {
  return {};
}
