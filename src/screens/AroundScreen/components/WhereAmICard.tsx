import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {StatusLine} from '@/components/StatusLine';
import {PlaceRow} from '@/places/components/PlaceRow';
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

  function renderHeading(): ReactElement {
    if (answer === 'failed') {
      return (
        <StatusLine
          icon={CloudOff}
          text={t('whereAmI.failed')}
          color="danger"
        />
      );
    }
    if (answer.isSavedData) {
      return <StatusLine icon={CloudOff} text={t('savedData')} />;
    }
    if (answer.street) {
      return <StreetHeading street={answer.street} />;
    }
    return (
      <AppText variant="label">
        {t(answer.landmark ? 'whereAmI.landmarkOnly' : 'whereAmI.nothing')}
      </AppText>
    );
  }

  return (
    <DismissibleCard
      headingElement={renderHeading()}
      dismissLabel={t('whereAmI.dismiss')}
      onDismiss={onDismiss}>
      {answer !== 'failed' && answer.landmark && (
        <PlaceRow
          place={answer.landmark}
          note={describeAmbiguousCategory(i18n, answer.landmark)}
          onPress={openPlace}
          className="mt-1 border-b-0 border-t"
        />
      )}
    </DismissibleCard>
  );
}
