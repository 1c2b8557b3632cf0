import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {BackHeader} from '@/components/BackHeader';
import {Button} from '@/components/Button';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import {RouteMap} from '@/map/RouteMap';
import type {RootScreenProps} from '@/navigation/routes';
import {useTextScale} from '@/theme/useTextScale';

import {EndpointCard} from './components/EndpointCard';
import {ProblemView} from './components/ProblemView';
import {RemedyButton} from './components/RemedyButton';
import {RouteSkeleton} from './components/RouteSkeleton';
import {RouteSummary} from './components/RouteSummary';
import {SpeechNotice} from './components/SpeechNotice';
import {StartCaveatNotice} from './components/StartCaveatNotice';
import {useEndpoints} from './hooks/useEndpoints';
import {usePlannedRoute} from './hooks/usePlannedRoute';
import {useSpokenStatus} from './hooks/useSpokenStatus';
import {useStartCaveat} from './hooks/useStartCaveat';
import {useStartGuidance} from './hooks/useStartGuidance';

export function RouteSetupScreen({
  navigation,
  route: {params},
}: RootScreenProps<'RouteSetup'>): ReactElement {
  const {t} = useTranslation('routeSetup');
  const {isStacked} = useTextScale();
  const {endpoints, selectEntrance} = useEndpoints(
    params.start,
    params.destination,
  );
  const plannedRoute = usePlannedRoute(endpoints);
  const {status} = plannedRoute;
  const caveat = useStartCaveat(endpoints);
  const {canStart, isStarting, start} = useStartGuidance(plannedRoute);
  useSpokenStatus(endpoints, status, caveat);

  const remedyButton = status.kind === 'problem' && (
    <RemedyButton
      problem={status.problem}
      endpoints={endpoints}
      variant={isStacked ? 'primary' : 'secondary'}
      onRetry={plannedRoute.retry}
    />
  );
  const result = match(status)
    .with({kind: 'loading'}, () => <RouteSkeleton />)
    .with({kind: 'ready'}, ({plan}) => <RouteSummary plan={plan} />)
    .with({kind: 'problem'}, ({problem}) => (
      <ProblemView problem={problem} endpoints={endpoints}>
        {!isStacked && remedyButton}
      </ProblemView>
    ))
    .exhaustive();
  const caveatNotice = status.kind === 'ready' && caveat && (
    <StartCaveatNotice
      caveat={caveat}
      endpoints={endpoints}
      onRouteFromHere={() => navigation.setParams({start: undefined})}
    />
  );
  const startButton = (
    <Button
      icon={Navigation2}
      label={t(isStarting ? 'starting' : 'startGuidance')}
      confirmation={t('starting')}
      disabled={!canStart || isStarting}
      onPress={start}
    />
  );

  // From 200% text the card alone fills the screen, so the result comes first and a refusal's remedy replaces Start.
  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={isStacked && remedyButton ? remedyButton : startButton}>
        <BackHeader title={t('title')} />
        <SpeechNotice />
        {isStacked && caveatNotice}
        {isStacked && result}
        <EndpointCard endpoints={endpoints} onSelectEntrance={selectEntrance} />
        {!isStacked && caveatNotice}
        {status.kind === 'ready' && <RouteMap route={status.plan.route} />}
        {!isStacked && result}
      </ScrollLayout>
    </ScreenFrame>
  );
}
