import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {MessageView} from '@/components/MessageView';
import {SkeletonRows} from '@/components/SkeletonRows';

interface EmptySavedListProps {
  status: 'pending' | 'error' | 'success';
  onRetry(): void;
}

export function EmptySavedList({
  status,
  onRetry,
}: EmptySavedListProps): ReactElement {
  const {t} = useTranslation(['saved', 'common']);
  const navigation = useNavigation();
  return match(status)
    .with('pending', () => <SkeletonRows />)
    .with('error', () => (
      <MessageView
        icon={CircleAlert}
        title={t('unreadable')}
        body={t('unreadableDetail')}>
        <Button icon={RotateCw} label={t('common:retry')} onPress={onRetry} />
      </MessageView>
    ))
    .with('success', () => (
      <MessageView icon={Bookmark} title={t('empty')} body={t('emptyDetail')}>
        <Button
          icon={Search}
          label={t('findPlace')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Search'})}
        />
      </MessageView>
    ))
    .exhaustive();
}
