// SKELETON
export type AudioFiles = object;

export function createAudioFiles(): AudioFiles {
  return {};
}
