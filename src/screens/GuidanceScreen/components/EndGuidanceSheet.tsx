import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {GuidanceView} from '@/atoms/guidance';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {useFormatters} from '@/i18n/useFormatters';
import {BottomSheet} from '@/modals/BottomSheet';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';

interface EndGuidanceSheetProps {
  view: GuidanceView;
  onClose(): void;
}

/** "Keep going" covers the End button, so that a double tap does not end the walk. */
export function EndGuidanceSheet({
  view,
  onClose,
}: EndGuidanceSheetProps): ReactElement {
  const {t} = useTranslation('guidance');
  const {guidance} = useAppRuntime();
  const {formatDistance} = useFormatters();
  const {isStacked} = useTextScale();
  return (
    <BottomSheet
      title={t('endSheet.title')}
      onClose={onClose}
      primaryAction={
        <Button label={t('endSheet.keepGoing')} onPress={onClose} />
      }>
      {!isStacked && (
        <AppText color="textMuted">
          {t('endSheet.body', {
            name: view.plan.place.name,
            distance: formatDistance(view.remainingDistanceM),
          })}
        </AppText>
      )}
      <Button
        variant="danger"
        label={t('endSheet.end')}
        text={isStacked ? t('controls.end') : undefined}
        confirmation={null}
        onPress={guidance.end}
      />
    </BottomSheet>
  );
}
