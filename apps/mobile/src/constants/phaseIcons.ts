export const PHASE_ICONS = {
  menstruation: 'water',
  follicular: 'leaf',
  fertile: 'flower',
  ovulation: 'flower',
  luteal: 'moon',
  pms: 'cloudy',
} as const;
