import { Asset } from 'expo-asset';

import { fontAssets } from '../ui/fontAssets';
import { fonts } from '../ui/theme';

const FAMILIES_BY_WEIGHT = { 500: fonts.medium, 600: fonts.semiBold, 700: fonts.bold };

/**
 * Reads the fonts that documents embed, because the web view that prints cannot load local files.
 * @param {(uri: string) => Promise<string>} readBase64
 * @returns {Promise<{ weight: number, base64: string }[]>}
 */
export function loadDocumentFonts(readBase64) {
  return Promise.all(
    Object.entries(FAMILIES_BY_WEIGHT).map(async ([weight, family]) => {
      const [{ localUri }] = await Asset.loadAsync(fontAssets[family]);
      return { weight: Number(weight), base64: await readBase64(localUri) };
    }),
  );
}
