import type { IconName } from '../common';

interface Artwork {
  icon: IconName;
  gradient: readonly [dark: string, light: string];
}

export const BREATHING_GRADIENT = ['#665CF8', '#C24C80'] as const;

const DEFAULT_ARTWORK: Artwork = { icon: 'musical-notes', gradient: ['#3B32B8', '#8B84FF'] };

const ARTWORK_BY_NAME: Partial<Record<string, Artwork>> = {
  rain: { icon: 'rainy', gradient: ['#2F3F8F', '#6F8FE8'] },
  waves: { icon: 'water', gradient: ['#0B7F86', '#52D0BE'] },
  noise: { icon: 'radio', gradient: ['#B23468', '#F795B4'] },
  fire: { icon: 'bonfire', gradient: ['#B8432A', '#F7A53A'] },
  forest: { icon: 'leaf', gradient: ['#1E6B45', '#7CC776'] },
  wind: { icon: 'cloudy', gradient: ['#41688A', '#9CC3DD'] },
  stars: { icon: 'sparkles', gradient: ['#1D2159', '#6A5FD0'] },
  earth: { icon: 'planet', gradient: ['#5B3A2C', '#BF8F68'] },
  sun: { icon: 'sunny', gradient: ['#D1554F', '#F9BC5E'] },
  moon: { icon: 'moon', gradient: ['#2A1B63', '#8A5CD6'] },
  pulse: { icon: 'pulse', gradient: ['#5C2A87', '#CE82E6'] },
  ripple: { icon: 'infinite', gradient: ['#14587F', '#4FBBD6'] },
  sky: { icon: 'partly-sunny', gradient: ['#2560C9', '#86C1FB'] },
  flower: { icon: 'flower', gradient: ['#8A2E74', '#EE8F9E'] },
};

export function getArtwork(name: string): Artwork {
  return ARTWORK_BY_NAME[name] ?? DEFAULT_ARTWORK;
}
