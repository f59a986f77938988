import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { getLanguage, LANGUAGES, setLanguage, type Language } from '../i18n';
import type { AppThunk } from './store';

const STORAGE_KEY = 'settings';

export const SETTING_VALUES = {
  language: ['system', ...LANGUAGES],
  theme: ['system', 'light', 'dark'],
} as const;

const settingsSchema = z.object({
  language: z.enum(SETTING_VALUES.language).catch('system'),
  theme: z.enum(SETTING_VALUES.theme).catch('system'),
});

/** The preferences of this phone, whoever is signed in. */
export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({ language: 'system', theme: 'system' }),
  reducers: { setSettings: (_state, { payload }: PayloadAction<Settings>) => payload },
});

function getSystemLanguage(): Language {
  return getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
}

async function applyLanguage(setting: Settings['language']): Promise<void> {
  const language = setting === 'system' ? getSystemLanguage() : setting;
  if (language !== getLanguage()) await setLanguage(language);
}

/** Adopts a change of the phone's language, for which Android does not restart the app. */
export function refreshLanguage(): AppThunk {
  return (_dispatch, getState) => applyLanguage(getState().settings.language);
}

function applySettings(settings: Settings): AppThunk {
  return async (dispatch) => {
    await applyLanguage(settings.language);
    dispatch(settingsSlice.actions.setSettings(settings));
  };
}

export function loadSettings(): AppThunk {
  return async (dispatch) => {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    await dispatch(applySettings(settingsSchema.parse(JSON.parse(json ?? '{}'))));
  };
}

export function changeSettings(change: Partial<Settings>): AppThunk {
  return async (dispatch, getState) => {
    const settings = { ...getState().settings, ...change };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
    await dispatch(applySettings(settings));
  };
}
