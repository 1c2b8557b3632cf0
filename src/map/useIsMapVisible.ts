import {atom, useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/settings';

const isMapVisibleAtom = atom(get => get(settingsAtom).mapVisible);

export function useIsMapVisible(): boolean {
  return useAtomValue(isMapVisibleAtom);
}
