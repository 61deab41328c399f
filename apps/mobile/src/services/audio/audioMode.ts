import { setAudioModeAsync } from 'expo-audio';

/**
 * Lock-screen controls, which keep Android playing in the background, require an exclusive mode.
 * The persistent one keeps other apps from resuming when the sleep timer ends.
 */
export function setTrackAudioMode(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'doNotMixPersistent',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

/** Breathing cues play over another app's music instead of stopping it. */
export function setCueAudioMode(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
  });
}
