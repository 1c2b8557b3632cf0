import {atom, useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/settings';

const textScaleAtom = atom(get => get(settingsAtom).textScale);

export interface TextScale {
  /** 1 to 3. */
  textScale: number;
  /** Above 125%: chips become one button and tabs show icons only. */
  isLargeText: boolean;
  /** From 200%: rows stack and only the primary button stays fixed. */
  isStacked: boolean;
}

export function useTextScale(): TextScale {
  const textScale = useAtomValue(textScaleAtom);
  return {textScale, isLargeText: textScale > 1.25, isStacked: textScale >= 2};
}
