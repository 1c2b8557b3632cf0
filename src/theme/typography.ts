export type TextVariant =
  'caption' | 'body' | 'label' | 'heading' | 'title' | 'display';

interface TextVariantDefinition {
  /** The font size at text scale 1. */
  baseSize: number;
  /** The points added per unit of text scale. Large styles grow only as fast as body text, so that words still fit. */
  growth: number;
  lineHeightRatio: number;
  /** Each weight is its own family: Android ignores `fontWeight` for asset fonts that are named this way. */
  fontFamily: string;
}

const MEDIUM = 'Pretendard-Medium';
const BOLD = 'Pretendard-Bold';
const EXTRA_BOLD = 'Pretendard-ExtraBold';
const EXTRA_BOLD_TRACKING_EM = -0.015;

const TEXT_VARIANTS: Record<TextVariant, TextVariantDefinition> = {
  caption: {baseSize: 16, growth: 16, lineHeightRatio: 1.3, fontFamily: BOLD},
  body: {baseSize: 18, growth: 18, lineHeightRatio: 1.35, fontFamily: MEDIUM},
  label: {baseSize: 18, growth: 18, lineHeightRatio: 1.3, fontFamily: BOLD},
  heading: {baseSize: 22, growth: 18, lineHeightRatio: 1.25, fontFamily: BOLD},
  title: {
    baseSize: 30,
    growth: 18,
    lineHeightRatio: 1.2,
    fontFamily: EXTRA_BOLD,
  },
  display: {
    baseSize: 56,
    growth: 18,
    lineHeightRatio: 1.2,
    fontFamily: EXTRA_BOLD,
  },
};

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export function getFontStyle(
  variant: TextVariant,
  textScale: number,
  maxFontSize = Infinity,
): FontStyle {
  const {baseSize, growth, lineHeightRatio, fontFamily} =
    TEXT_VARIANTS[variant];
  const fontSize = Math.min(baseSize + growth * (textScale - 1), maxFontSize);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * lineHeightRatio),
    letterSpacing:
      fontFamily === EXTRA_BOLD ? fontSize * EXTRA_BOLD_TRACKING_EM : 0,
  };
}

/** Icons and dials grow at half the rate of body text: they double at text scale 3. */
export function scaleGraphicSize(baseSize: number, textScale: number): number {
  return Math.round((baseSize * (1 + textScale)) / 2);
}
