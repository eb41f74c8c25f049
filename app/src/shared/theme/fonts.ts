import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { FONT_FAMILIES, type FontWeight } from './typography';

export const fontFamily = (weight: FontWeight): string => FONT_FAMILIES[weight];

export const loadFonts = (): Promise<void> =>
  loadAsync({
    [FONT_FAMILIES.regular]: regular,
    [FONT_FAMILIES.semibold]: semibold,
    [FONT_FAMILIES.bold]: bold,
    ...Ionicons.font,
  });
