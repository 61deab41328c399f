import type { GroupSlug } from '@tidelle/api-client';

import type { Tone } from '../../constants/theme';
import type { IconName } from '../common';

export const GROUP_APPEARANCE: Record<GroupSlug, { icon: IconName; tone: Tone }> = {
  relationships: { icon: 'heart', tone: 'menstruation' },
  pms_sos: { icon: 'thunderstorm', tone: 'pms' },
  mental_health: { icon: 'flower', tone: 'fertile' },
  ttc: { icon: 'sparkles', tone: 'warning' },
  motherhood: { icon: 'happy', tone: 'follicular' },
  venting: { icon: 'eye-off', tone: 'primary' },
};

export const GROUP_SLUGS = Object.keys(GROUP_APPEARANCE) as GroupSlug[];
