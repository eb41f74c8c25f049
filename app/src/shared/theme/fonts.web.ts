import { Asset } from 'expo-asset';
import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semibold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import { FONT_FAMILIES, type FontWeight } from './typography';

export const fontFamily = (weight: FontWeight): string => `${FONT_FAMILIES[weight]}, system-ui, sans-serif`;

/** Returns at once: on a weak network, text shows in the system font until these arrive. */
export async function loadFonts(): Promise<void> {
  for (const [weight, file] of Object.entries({ regular, semibold, bold })) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(FONT_FAMILIES[weight as FontWeight], source, { display: 'swap' }));
  }
}
