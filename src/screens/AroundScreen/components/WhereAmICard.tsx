import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {P, match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {StatusLine} from '@/components/StatusLine';
import {PlaceDialRow} from '@/places/components/PlaceDialRow';
import {describeAmbiguousCategory} from '@/places/describePlace';
import {useOpenPlace} from '@/places/useOpenPlace';

import type {WhereAmI} from '../hooks/useWhereAmI';
import {DismissibleCard} from './DismissibleCard';
import {StreetHeading} from './StreetHeading';

interface WhereAmICardProps {
  answer: NonNullable<WhereAmI['answer']>;
  onDismiss(): void;
}

export function WhereAmICard({
  answer,
  onDismiss,
}: WhereAmICardProps): ReactElement {
  const {t, i18n} = useTranslation('around');
  const openPlace = useOpenPlace();

  const headingElement = match(answer)
    .with('pending', () => (
      <StatusLine icon={Locate} text={t('whereAmI.pending')} />
    ))
    .with('failed', () => (
      <StatusLine icon={CloudOff} text={t('whereAmI.failed')} color="danger" />
    ))
    .with({isSavedData: true}, () => (
      <StatusLine icon={CloudOff} text={t('savedData')} />
    ))
    .with({street: P.nonNullable}, ({street}) => (
      <StreetHeading street={street} />
    ))
    .otherwise(({landmark}) => (
      <AppText variant="label">
        {t(landmark ? 'whereAmI.landmarkOnly' : 'whereAmI.nothing')}
      </AppText>
    ));

  return (
    <DismissibleCard
      headingElement={headingElement}
      dismissLabel={t('whereAmI.dismiss')}
      onDismiss={onDismiss}>
      {typeof answer === 'object' && answer.landmark && (
        <PlaceDialRow
          place={answer.landmark}
          note={describeAmbiguousCategory(i18n, answer.landmark)}
          onPress={openPlace}
          className="mt-1 border-b-0 border-t"
        />
      )}
    </DismissibleCard>
  );
}
