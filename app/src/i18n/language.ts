import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@scholarship/domain';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const deviceLanguage: Language = getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';

const useChoice = create<{ chosen: Language | null }>()(
  persist((): { chosen: Language | null } => ({ chosen: null }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const useLanguage = (): Language => useChoice((state) => state.chosen) ?? deviceLanguage;

export const currentLanguage = (): Language => useChoice.getState().chosen ?? deviceLanguage;

export function setLanguage(chosen: Language): void {
  useChoice.setState({ chosen });
}
