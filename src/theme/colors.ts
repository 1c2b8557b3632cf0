import type {ThemeName} from '@gilnoon/domain';

const DARK_COLORS = {
  background: '#0B0D12',
  surface: '#1A1F2B',
  /** The outline of a control. */
  border: '#7C869B',
  divider: '#2E3547',
  text: '#FFFFFF',
  textMuted: '#C9D1E0',
  accent: '#8CC2FF',
  onAccent: '#04142B',
  /** A fill only: it has no contrast on the light background. */
  hazard: '#FFD60A',
  onHazard: '#141000',
  /** Hazard text, icons and outlines on `background` or `surface`. */
  hazardText: '#FFD60A',
  danger: '#FFA094',
  onDanger: '#240400',
  success: '#62E6AC',
  mapBuilding: '#232A3A',
  mapRoad: '#66718A',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: DARK_COLORS,
  light: {
    background: '#FFFFFF',
    surface: '#EEF2F8',
    border: '#667085',
    divider: '#D3DAE6',
    text: '#0B0D12',
    textMuted: '#39404F',
    accent: '#0A46A6',
    onAccent: '#FFFFFF',
    hazard: '#FFD60A',
    onHazard: '#141000',
    hazardText: '#141000',
    danger: '#991208',
    onDanger: '#FFFFFF',
    success: '#03572F',
    mapBuilding: '#DDE3EE',
    mapRoad: '#828CA1',
  },
  yellow: {
    background: '#000000',
    surface: '#171500',
    border: '#FFE500',
    divider: '#5C5300',
    text: '#FFE500',
    textMuted: '#EBD400',
    accent: '#FFE500',
    onAccent: '#000000',
    hazard: '#FFE500',
    onHazard: '#000000',
    hazardText: '#FFE500',
    danger: '#FFE500',
    onDanger: '#000000',
    success: '#FFE500',
    mapBuilding: '#262200',
    mapRoad: '#7A6E00',
  },
};
