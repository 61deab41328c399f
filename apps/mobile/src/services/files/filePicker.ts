// SKELETON
export type FilePicker = object;

export function createFilePicker(): FilePicker {
  return {};
}
