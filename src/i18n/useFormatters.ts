import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {type Formatters, createFormatters} from './createFormatters';

export function useFormatters(): Formatters {
  const {t} = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
