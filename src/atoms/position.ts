import {atom} from 'jotai/vanilla';

import type {LocationAccess, LocationFix} from '@/services/sensors';

/** `null` until the first permission check has finished. */
export const locationAccessAtom = atom<LocationAccess | null>(null);

/** The latest fix; `null` before the first one and without location access. */
export const locationFixAtom = atom<LocationFix | null>(null);

/** True while the latest fix is older than 10 s or its accuracy is worse than 30 m. */
export const isLocationUncertainAtom = atom(false);

/** The smoothed heading, clockwise from true north; `null` when neither compass nor course is usable. */
export const headingDegAtom = atom<number | null>(null);
