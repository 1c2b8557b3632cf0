/** Advance widths of Pretendard ExtraBold in em, rounded up, by the first class that matches. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\sijl.,'’]/, 0.28],
  [/[frt]/, 0.4],
  [/1/, 0.5],
  [/[mwMW가-힣]/, 0.9],
  [/[A-Z]/, 0.74],
  [/\d/, 0.67],
];
const DEFAULT_WIDTH_EM = 0.6;

function getCharacterWidthEm(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_WIDTH_EM
  );
}

/**
 * Returns the largest font size at which `text` fits on one line of `width`. It estimates
 * instead of measuring, so that the first frame is final. Text that exceeds the estimate wraps.
 */
export function getFittingFontSize(text: string, width: number): number {
  const textWidthEm = Array.from(text, getCharacterWidthEm).reduce(
    (sum, widthEm) => sum + widthEm,
    0,
  );
  return Math.floor(width / textWidthEm);
}

/** Returns the largest font size at which `text` wraps within `width` without breaking a word. */
export function getFittingWordFontSize(text: string, width: number): number {
  return Math.min(
    ...text.split(' ').map(word => getFittingFontSize(word, width)),
  );
}
