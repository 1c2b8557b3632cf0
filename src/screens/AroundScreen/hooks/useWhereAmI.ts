import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {
  headingDegAtom,
  isLocationUncertainAtom,
  locationFixAtom,
} from '@/atoms/position';
import {useAnnounceIfVisible} from '@/hooks/useStatusAnnouncement';
import {
  describeAmbiguousCategory,
  joinPhrases,
  formatAsSentences,
} from '@/places/describePlace';
import {type Whereabouts, findWhereabouts} from '@/places/findWhereabouts';
import {useLiveDescription} from '@/places/useLiveDescription';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {type Coordinates, getDistanceM} from '@gilnoon/domain';

/** Beyond this distance from where it was asked, the answer may name the wrong street and is removed. */
const ANSWER_RANGE_M = 50;

export interface WhereAmI {
  answer: Whereabouts | 'pending' | 'failed' | null;
  ask(): void;
  dismiss(): void;
}

export function useWhereAmI(): WhereAmI {
  const {t, i18n} = useTranslation(['around', 'place']);
  const {services, repositories, store} = useAppRuntime();
  const announce = useAnnounceIfVisible();
  const describeDirection = useLiveDescription();
  const {data, status, variables, mutate, reset} = useMutation({
    mutationFn: (position: Coordinates) =>
      findWhereabouts(services.api, repositories, position),
  });

  // A pending request is not reset, because its answer would never be spoken.
  const askedAt = status === 'pending' ? undefined : variables;
  useEffect(
    () =>
      store.sub(locationFixAtom, () => {
        const fix = store.get(locationFixAtom);
        if (fix && askedAt && getDistanceM(fix, askedAt) > ANSWER_RANGE_M) {
          reset();
        }
      }),
    [store, askedAt, reset],
  );

  function describeAnswer({
    street,
    landmark,
    isSavedData,
  }: Whereabouts): string {
    return formatAsSentences([
      store.get(isLocationUncertainAtom) && t('place:locationUncertain'),
      isSavedData && t('savedData'),
      street &&
        joinPhrases([
          t('whereAmI.street', {street: street.name}),
          describeDirection(street),
        ]),
      landmark &&
        joinPhrases([
          landmark.name,
          describeAmbiguousCategory(i18n, landmark),
          describeDirection(landmark),
        ]),
      !street && !landmark && t('whereAmI.nothing'),
      store.get(headingDegAtom) === null && t('place:headingUnavailable'),
    ]);
  }

  return {
    answer: match(status)
      .with('pending', () => 'pending' as const)
      .with('error', () => 'failed' as const)
      .otherwise(() => data ?? null),
    ask() {
      const fix = store.get(locationFixAtom);
      if (!fix) {
        announce(t('locating'));
        return;
      }
      // Callbacks passed here run for the latest call only.
      mutate(fix, {
        onSuccess: answer => announce(describeAnswer(answer)),
        onError: () => announce(t('whereAmI.failed')),
      });
    },
    dismiss: reset,
  };
}
