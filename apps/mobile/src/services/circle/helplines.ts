import { getLocales } from 'expo-localization';

export interface Helpline {
  name: string;
  phoneNumber: string;
  topic: 'crisis' | 'abuse' | 'maternal';
}

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';
export const HELPLINE_REGIONS = ['AU', 'CA', 'IN', 'IE', 'NZ', 'GB', 'US'] as const;

type HelplineRegion = (typeof HELPLINE_REGIONS)[number];

export const HELPLINES: Record<HelplineRegion, Helpline[]> = {
  AU: [
    { name: 'Lifeline', phoneNumber: '13 11 14', topic: 'crisis' },
    { name: '1800RESPECT', phoneNumber: '1800 737 732', topic: 'abuse' },
  ],
  CA: [{ name: '9-8-8 Suicide Crisis Helpline', phoneNumber: '988', topic: 'crisis' }],
  IN: [{ name: 'Tele MANAS', phoneNumber: '14416', topic: 'crisis' }],
  IE: [
    { name: 'Samaritans', phoneNumber: '116 123', topic: 'crisis' },
    { name: 'Women’s Aid', phoneNumber: '1800 341 900', topic: 'abuse' },
  ],
  NZ: [
    { name: '1737, Need to talk?', phoneNumber: '1737', topic: 'crisis' },
    { name: 'Women’s Refuge', phoneNumber: '0800 733 843', topic: 'abuse' },
  ],
  GB: [
    { name: 'Samaritans', phoneNumber: '116 123', topic: 'crisis' },
    { name: 'National Domestic Abuse Helpline', phoneNumber: '0808 2000 247', topic: 'abuse' },
  ],
  US: [
    { name: '988 Suicide & Crisis Lifeline', phoneNumber: '988', topic: 'crisis' },
    { name: 'National Domestic Violence Hotline', phoneNumber: '1-800-799-7233', topic: 'abuse' },
    { name: 'Maternal Mental Health Hotline', phoneNumber: '1-833-852-6262', topic: 'maternal' },
  ],
};

/** Returns the device's region if it has helplines. */
export function findDeviceRegion(): HelplineRegion | undefined {
  return HELPLINE_REGIONS.find((region) => region === getLocales()[0].regionCode);
}
