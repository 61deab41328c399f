import type { ImportSource } from '@tidelle/core';

import type { Tone } from '../../constants/theme';
import type { IconName } from '../common';

export const SOURCE_ICONS: Record<ImportSource, { icon: IconName; tone: Tone }> = {
  clue: { icon: 'sync-circle', tone: 'follicular' },
  flo: { icon: 'flower', tone: 'pms' },
  apple_health: { icon: 'heart', tone: 'menstruation' },
  drip: { icon: 'water', tone: 'warning' },
  spreadsheet: { icon: 'grid', tone: 'fertile' },
  tidelle: { icon: 'archive', tone: 'primary' },
};
