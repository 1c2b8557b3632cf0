import type {Glyph} from '../Icon';
import {createFilledGlyph} from './createFilledGlyph';

export const Crosswalk: Glyph = createFilledGlyph(
  'M5.6 3.5h2.9L6.4 20.5H1.8zM10.6 3.5h2.8l1 17H9.6zM15.5 3.5h2.9l3.8 17h-4.6z',
);

export const Stairs: Glyph = createFilledGlyph(
  'M2.5 21v-5.5h5V11h4.8V6.8h4.7V3h4.5v18z',
);

export const StairsDown: Glyph = createFilledGlyph(
  'M21.5 21v-5.5h-5V11h-4.8V6.8H7V3H2.5v18z',
);

export const Elevator: Glyph = createFilledGlyph(
  'M6 2h12a2.5 2.5 0 0 1 2.5 2.5v15A2.5 2.5 0 0 1 18 22H6a2.5 2.5 0 0 1-2.5-2.5v-15A2.5 2.5 0 0 1 6 2zM12 4.5l-5 6h10zM12 19.5l5-6H7z',
);

export const Ramp: Glyph = createFilledGlyph(
  'M2 20.5L22 9.5v11zM2.5 12.3l9-5-1.1-2L16.5 5l-3 5.3-1.1-1.7-9 5z',
);
