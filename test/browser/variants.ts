import {
  LANGUAGES,
  type Language,
  THEME_NAMES,
  type ThemeName,
} from '@gilnoon/domain';

import {PHONE_SIZES} from '../../dev/preview/phoneSizes';
import type {ScreenState} from './ScreenState';

export interface Variant {
  language: Language;
  theme: ThemeName;
  scalePercent: number;
  /** `<width>x<height>` */
  size: string;
}

export type VariantMatrix = {[Key in keyof Variant]: readonly Variant[Key][]};

export const FULL_MATRIX: VariantMatrix = {
  language: LANGUAGES,
  theme: THEME_NAMES,
  scalePercent: [100, 200, 300],
  size: Object.keys(PHONE_SIZES),
};

export function formatVariant({
  language,
  theme,
  scalePercent,
  size,
}: Variant): string {
  return `${language}-${theme}-${scalePercent}-${size}`;
}

export function listVariants(matrix: VariantMatrix): Variant[] {
  return matrix.language.flatMap(language =>
    matrix.size.flatMap(size =>
      matrix.scalePercent.flatMap(scalePercent =>
        matrix.theme.map(theme => ({language, theme, scalePercent, size})),
      ),
    ),
  );
}

export function hasVariant(
  {settings}: ScreenState,
  {scalePercent}: Variant,
): boolean {
  return scalePercent >= (settings?.textScale ?? 1) * 100;
}

/**
 * Returns three variants with every theme and every scale, the largest on the small
 * screen. The language and the pairing of theme and scale rotate with `stateIndex`.
 */
export function listCoveringVariants(stateIndex: number): Variant[] {
  const language = LANGUAGES[stateIndex % LANGUAGES.length];
  const layouts = [
    {scalePercent: 100, size: stateIndex % 4 < 2 ? '390x844' : '360x640'},
    {scalePercent: 200, size: stateIndex % 4 < 2 ? '360x640' : '390x844'},
    {scalePercent: 300, size: '360x640'},
  ];
  return layouts.map((layout, index) => ({
    ...layout,
    language,
    theme: THEME_NAMES[(stateIndex + index) % THEME_NAMES.length],
  }));
}
