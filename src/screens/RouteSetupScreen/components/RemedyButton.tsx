import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapGlyph from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {OpenSettingsButton} from '@/components/OpenSettingsButton';
import {useTextScale} from '@/theme/useTextScale';

import type {Endpoints} from '../Endpoint';
import type {RouteProblem} from '../RouteProblem';
import {useChooseEndpoint} from '../hooks/useChooseEndpoint';

type Remedy =
  | 'openSettings'
  | 'chooseStart'
  | 'chooseDestination'
  | 'seeServiceAreas'
  | 'retry';

const REMEDIES: Record<RouteProblem, Remedy> = {
  no_destination: 'chooseDestination',
  location_blocked: 'openSettings',
  waiting_for_fix: 'chooseStart',
  start_outside: 'seeServiceAreas',
  destination_outside: 'seeServiceAreas',
  both_outside: 'seeServiceAreas',
  outside_service_area: 'seeServiceAreas',
  already_there: 'chooseDestination',
  same_position: 'chooseDestination',
  offline: 'retry',
  no_route: 'chooseStart',
  server_busy: 'retry',
};

interface RemedyButtonProps {
  problem: RouteProblem;
  endpoints: Endpoints;
  variant: 'primary' | 'secondary';
  onRetry(): void;
}

/** The action that can resolve `problem`. */
export function RemedyButton({
  problem,
  endpoints,
  variant,
  onRetry,
}: RemedyButtonProps): ReactElement {
  const {t} = useTranslation('routeSetup');
  const navigation = useNavigation();
  const chooseEndpoint = useChooseEndpoint(endpoints);
  const {isStacked} = useTextScale();
  const remedy = REMEDIES[problem];
  if (remedy === 'openSettings') {
    return <OpenSettingsButton variant={variant} />;
  }
  const propsByRemedy = {
    chooseStart: {icon: Flag, onPress: () => chooseEndpoint('start')},
    chooseDestination: {
      icon: Search,
      onPress: () => chooseEndpoint('destination'),
    },
    seeServiceAreas: {
      icon: MapGlyph,
      onPress: () => navigation.navigate('ServiceAreas'),
    },
    retry: {icon: RotateCw, onPress: onRetry},
  };
  return (
    <Button
      variant={variant}
      label={t(`remedy.${remedy}`)}
      text={isStacked ? t(`shortRemedy.${remedy}`) : undefined}
      {...propsByRemedy[remedy]}
    />
  );
}
