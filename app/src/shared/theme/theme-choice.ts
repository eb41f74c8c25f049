import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { ignore } from '../ignore';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored } from '../storage/read-stored';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** It belongs to the device, so it outlasts sign-out. */
export const useThemeChoice = create<ThemeChoice>(() => 'system');

export function chooseTheme(choice: ThemeChoice) {
  useThemeChoice.setState(choice, true);
  AsyncStorage.setItem(STORAGE_KEYS.theme, JSON.stringify(choice)).catch(ignore);
}

export async function restoreThemeChoice() {
  const choice = await readStored(z.enum(THEME_CHOICES), () => AsyncStorage.getItem(STORAGE_KEYS.theme));
  useThemeChoice.setState(choice ?? 'system', true);
}
