import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import type {Glyph} from '@/components/Icon';
import {MessageView} from '@/components/MessageView';
import {OpenSettingsButton} from '@/components/OpenSettingsButton';

import {type Endpoints, getEndpointPosition} from '../Endpoint';
import type {RouteProblem} from '../RouteProblem';
import {useChooseEndpoint} from '../hooks/useChooseEndpoint';
import {DestinationPointer} from './DestinationPointer';

type Remedy = 'chooseStart' | 'chooseDestination' | 'seeServiceAreas' | 'retry';

const PROBLEMS: Record<RouteProblem, {icon: Glyph; remedy: Remedy}> = {
  no_destination: {icon: MapPin, remedy: 'chooseDestination'},
  location_blocked: {icon: LocateOff, remedy: 'chooseStart'},
  waiting_for_fix: {icon: Locate, remedy: 'chooseStart'},
  start_outside: {icon: MapPinOff, remedy: 'seeServiceAreas'},
  destination_outside: {icon: MapPinOff, remedy: 'seeServiceAreas'},
  both_outside: {icon: MapPinOff, remedy: 'seeServiceAreas'},
  outside_service_area: {icon: MapPinOff, remedy: 'seeServiceAreas'},
  already_there: {icon: CircleCheck, remedy: 'chooseDestination'},
  same_position: {icon: CircleCheck, remedy: 'chooseDestination'},
  offline: {icon: CloudOff, remedy: 'retry'},
  no_route: {icon: RouteOff, remedy: 'chooseStart'},
  server_busy: {icon: Hourglass, remedy: 'retry'},
};

interface ProblemViewProps {
  problem: RouteProblem;
  endpoints: Endpoints;
  onRetry(): void;
}

/** Says why there is no route, and offers the way forward. */
export function ProblemView({
  problem,
  endpoints,
  onRetry,
}: ProblemViewProps): ReactElement {
  const {t} = useTranslation('routeSetup');
  const navigation = useNavigation();
  const chooseEndpoint = useChooseEndpoint(endpoints);
  const {icon, remedy} = PROBLEMS[problem];
  const remedyButtons = {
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
    <MessageView
      icon={icon}
      title={t(`problem.${problem}.title`)}
      body={t(`problem.${problem}.body`)}
      isCompact={problem === 'location_blocked' || problem === 'already_there'}>
      {problem === 'location_blocked' && (
        <OpenSettingsButton variant="secondary" />
      )}
      {problem === 'already_there' && endpoints.destination && (
        <DestinationPointer
          target={getEndpointPosition(endpoints.destination)}
        />
      )}
      <Button
        variant="secondary"
        label={t(`remedy.${remedy}`)}
        {...remedyButtons[remedy]}
      />
    </MessageView>
  );
}
