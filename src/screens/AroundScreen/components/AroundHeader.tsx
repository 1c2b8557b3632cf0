import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ScreenHeading} from '@/components/ScreenHeading';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {useWhereAmI} from '../hooks/useWhereAmI';
import {WhereAmICard} from './WhereAmICard';

/** The title, the Where am I button and its answer. */
export function AroundHeader(): ReactElement {
  const {t} = useTranslation(['around', 'common']);
  const {isLargeText} = useTextScale();
  const {answer, ask, dismiss} = useWhereAmI();
  return (
    <>
      <View
        className={mergeClasses(
          'gap-2',
          !isLargeText && 'flex-row flex-wrap items-center justify-between',
        )}>
        <ScreenHeading className={isLargeText ? 'pt-2' : undefined}>
          {t('common:tabs.Around')}
        </ScreenHeading>
        <Button
          variant="pill"
          icon={Volume2}
          label={t('whereAmI.button')}
          onPress={ask}
        />
      </View>
      {answer && <WhereAmICard answer={answer} onDismiss={dismiss} />}
    </>
  );
}
