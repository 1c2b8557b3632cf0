import {useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactElement, useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {guidanceViewAtom} from '@/atoms/guidance';
import {Button} from '@/components/Button';
import {MessageView} from '@/components/MessageView';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

/** Replaces the navigator after a render error. Spoken guidance continues, because it runs outside React. */
export function ErrorScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation(['common', 'guidance']);
  const {announcer, guidance} = useAppRuntime();
  const hasGuidance = useAtomValue(guidanceViewAtom) !== null;

  useEffect(() => {
    announcer.announce(`${t('error.title')}. ${t('error.body')}`);
  }, [announcer, t]);

  function endGuidance(): void {
    guidance.end();
    resetErrorBoundary();
  }

  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={
          <Button
            label={t('error.action')}
            onPress={() => resetErrorBoundary()}
          />
        }
        secondaryActions={
          hasGuidance && (
            <Button
              variant="secondary"
              label={t('guidance:endSheet.end')}
              confirmation={null}
              onPress={endGuidance}
            />
          )
        }>
        <MessageView
          icon={CircleAlert}
          title={t('error.title')}
          body={t('error.body')}
        />
      </ScrollLayout>
    </ScreenFrame>
  );
}
