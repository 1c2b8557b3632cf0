import {useAtomValue} from 'jotai';
import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MessageView} from '@/components/MessageView';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenHeading} from '@/components/ScreenHeading';
import {ScrollLayout} from '@/components/ScrollLayout';
import {SearchField} from '@/places/components/SearchField';
import {SearchResults} from '@/places/components/SearchResults';
import {listOriginAtom} from '@/places/listOrigin';
import {useOpenPlace} from '@/places/useOpenPlace';
import {usePlaceSearch} from '@/places/usePlaceSearch';

export function PlaceSearchScreen(): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const search = usePlaceSearch(text, useAtomValue(listOriginAtom));
  const openPlace = useOpenPlace();
  return (
    <ScreenFrame>
      <ScrollLayout>
        <ScreenHeading className="pt-2">
          {t('common:tabs.Search')}
        </ScreenHeading>
        <SearchField onChangeText={setText} />
        {search.status === 'idle' ? (
          <MessageView
            isCompact
            icon={Search}
            title={t('idle')}
            body={t('idleDetail')}
          />
        ) : (
          <SearchResults search={search} onSelect={openPlace} />
        )}
      </ScrollLayout>
    </ScreenFrame>
  );
}
