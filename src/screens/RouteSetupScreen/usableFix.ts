import {atom} from 'jotai';

import {isLocationUncertainAtom, locationFixAtom} from '@/atoms/position';

/** The latest fix, unless it is too old or too inaccurate to tell the side of a road. */
export const usableFixAtom = atom(get =>
  get(isLocationUncertainAtom) ? null : get(locationFixAtom),
);

export const hasUsableFixAtom = atom(get => get(usableFixAtom) !== null);
