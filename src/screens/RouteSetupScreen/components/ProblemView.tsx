import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Glyph} from '@/components/Icon';
import {MessageView} from '@/components/MessageView';

import {type Endpoints, getEndpointPosition} from '../Endpoint';
import type {RouteProblem} from '../RouteProblem';
import {useIsCompactLayout} from '../hooks/useIsCompactLayout';
import {DestinationPointer} from './DestinationPointer';

const PROBLEM_GLYPHS: Record<RouteProblem, Glyph> = {
  no_destination: MapPin,
  location_blocked: LocateOff,
  waiting_for_fix: Locate,
  start_outside: MapPinOff,
  destination_outside: MapPinOff,
  both_outside: MapPinOff,
  outside_service_area: MapPinOff,
  already_there: CircleCheck,
  same_position: CircleCheck,
  offline: CloudOff,
  no_route: RouteOff,
  server_busy: Hourglass,
};

interface ProblemViewProps extends PropsWithChildren {
  problem: RouteProblem;
  endpoints: Endpoints;
}

/** Says why there is no route. `children` follow its own controls. */
export function ProblemView({
  problem,
  endpoints,
  children,
}: ProblemViewProps): ReactElement {
  const {t} = useTranslation('routeSetup');
  const isCompact = useIsCompactLayout();
  return (
    <MessageView
      icon={PROBLEM_GLYPHS[problem]}
      title={t(`problem.${problem}.title`)}
      body={t(`problem.${problem}.body`)}
      isCompact={isCompact || problem === 'already_there'}>
      {problem === 'already_there' && endpoints.destination && (
        <DestinationPointer
          target={getEndpointPosition(endpoints.destination)}
        />
      )}
      {children}
    </MessageView>
  );
}
