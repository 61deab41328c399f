import type { Mood } from '@tidelle/core';

export const MOOD_EMOJI: Record<Mood, string> = {
  happy: '😊',
  calm: '😌',
  energetic: '🤩',
  sensitive: '🥺',
  tired: '😴',
  anxious: '😟',
  irritable: '😤',
  sad: '😢',
};
