import {atom} from 'jotai/vanilla';

import type {SpeechAvailability} from '@/services/feedback';

/** `null` until the speech engine has been checked. */
export const speechAvailabilityAtom = atom<SpeechAvailability | null>(null);
