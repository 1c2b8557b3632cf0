import Flag from 'lucide-react-native/icons/flag';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {OpenSettingsButton} from '@/components/OpenSettingsButton';
import {useFormatters} from '@/i18n/useFormatters';

import type {Endpoints} from '../Endpoint';
import {useChooseEndpoint} from '../hooks/useChooseEndpoint';
import type {StartCaveat} from '../hooks/useStartCaveat';
import {Notice} from './Notice';

interface StartCaveatNoticeProps {
  caveat: StartCaveat;
  endpoints: Endpoints;
  onRouteFromHere(): void;
}

export function StartCaveatNotice({
  caveat,
  endpoints,
  onRouteFromHere,
}: StartCaveatNoticeProps): ReactElement {
  const {t} = useTranslation('routeSetup');
  const {formatDistance} = useFormatters();
  const chooseEndpoint = useChooseEndpoint(endpoints);
  return match(caveat)
    .with({kind: 'location_blocked'}, () => (
      <Notice icon={LocateOff} text={t('caveat.location_blocked')}>
        <OpenSettingsButton variant="secondary" />
      </Notice>
    ))
    .with({kind: 'location_uncertain'}, () => (
      <Notice icon={Locate} text={t('caveat.location_uncertain')}>
        <Button
          variant="secondary"
          icon={Flag}
          label={t('remedy.chooseStart')}
          onPress={() => chooseEndpoint('start')}
        />
      </Notice>
    ))
    .with({kind: 'far_from_start'}, ({distanceM}) => (
      <Notice
        icon={Flag}
        text={t('caveat.far_from_start', {
          distance: formatDistance(distanceM),
        })}>
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('remedy.routeFromHere')}
          onPress={onRouteFromHere}
        />
      </Notice>
    ))
    .exhaustive();
}
