import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The theme is a device setting: it is not synced and survives sign-out. */
export const useThemeStore = create(
  persist((): { preference: ThemePreference } => ({ preference: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
