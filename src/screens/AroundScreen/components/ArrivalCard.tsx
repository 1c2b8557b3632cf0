import Flag from 'lucide-react-native/icons/flag';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';
import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {endsBesideRoadway} from '@/guidance/route/endsBesideRoadway';
import {PlaceDialRow} from '@/places/components/PlaceDialRow';
import {
  describeSituation,
  joinPhrases,
  formatAsSentences,
} from '@/places/describePlace';
import {useLiveDescription} from '@/places/useLiveDescription';
import {useOpenPlace} from '@/places/useOpenPlace';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';
import type {Place} from '@gilnoon/domain';

import {DismissibleCard} from './DismissibleCard';

interface ArrivalCardProps {
  plan: GuidancePlan;
  onDismiss(): void;
}

/** Returns the point at which the walk ended, as a row: the entrance, or the place if it has none. */
function toArrivalTarget({place, entrance}: GuidancePlan): Place {
  if (!entrance) {
    return place;
  }
  const {label: name, lat, lon} = entrance;
  return {...place, name, lat, lon, entrances: []};
}

/** Keeps pointing at the entrance after an arrival, because the spoken clock hour is wrong once the walker turns. */
export function ArrivalCard({plan, onDismiss}: ArrivalCardProps): ReactElement {
  const {t, i18n} = useTranslation(['around', 'place']);
  const {isStacked} = useTextScale();
  const announcer = useAnnouncer();
  const openPlace = useOpenPlace();
  const describeDirection = useLiveDescription();
  const target = useMemo(() => toArrivalTarget(plan), [plan]);
  const {place, entrance} = plan;
  const note = joinPhrases([
    endsBesideRoadway(plan.route) && t('arrival.inRoadway'),
    entrance === null && t('place:entrance.unknown'),
    entrance?.stepFree === false && t('place:entrance.hasSteps'),
  ]);

  function repeatArrival(): void {
    announcer.announce(
      formatAsSentences([
        t('arrival.message'),
        joinPhrases([
          target.name,
          describeDirection(target),
          describeSituation(i18n, place),
          note,
        ]),
      ]),
    );
  }

  return (
    <DismissibleCard
      headingElement={
        <StatusLine
          icon={Flag}
          text={
            entrance && !isStacked
              ? t('arrival.headingNamed', {name: place.name})
              : t('arrival.heading')
          }
          color="success"
        />
      }
      dismissLabel={t('arrival.dismiss')}
      onDismiss={onDismiss}>
      <PlaceDialRow
        place={target}
        note={note}
        onPress={() => openPlace(place)}
        className="mt-1 border-b-0 border-t"
      />
      <Button
        icon={Volume2}
        label={t('arrival.repeatLabel')}
        text={t('arrival.repeat')}
        confirmation={null}
        onPress={repeatArrival}
        className="mb-2"
      />
    </DismissibleCard>
  );
}
