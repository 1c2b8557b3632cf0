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
import {useIsCompactLayout} from './hooks/useIsCompactLayout';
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
  const isCompact = useIsCompactLayout();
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
      variant={isCompact ? 'primary' : 'secondary'}
      onRetry={plannedRoute.retry}
    />
  );
  const result = match(status)
    .with({kind: 'loading'}, () => <RouteSkeleton />)
    .with({kind: 'ready'}, ({plan}) => <RouteSummary plan={plan} />)
    .with({kind: 'problem'}, ({problem}) => (
      <ProblemView problem={problem} endpoints={endpoints}>
        {!isCompact && remedyButton}
      </ProblemView>
    ))
    .exhaustive();
  const map = status.kind === 'ready' && <RouteMap route={status.plan.route} />;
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

  // In the compact layout, the map follows the summary's warnings and a refusal's remedy replaces Start.
  // From 200% text the card alone fills the screen, so the result comes first.
  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={isCompact && remedyButton ? remedyButton : startButton}>
        <BackHeader title={t('title')} />
        <SpeechNotice />
        {isStacked && caveatNotice}
        {isStacked && result}
        <EndpointCard endpoints={endpoints} onSelectEntrance={selectEntrance} />
        {!isStacked && caveatNotice}
        {!isCompact && map}
        {!isStacked && result}
        {isCompact && map}
      </ScrollLayout>
    </ScreenFrame>
  );
}
