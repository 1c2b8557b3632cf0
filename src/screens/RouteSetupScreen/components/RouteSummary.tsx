import {useNavigation} from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Footprints from 'lucide-react-native/icons/footprints';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ButtonPair} from '@/components/ButtonPair';
import type {Glyph} from '@/components/Icon';
import {LinkRow} from '@/components/LinkRow';
import {HAZARD_GLYPHS} from '@/components/icons';
import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {useFormatters} from '@/i18n/useFormatters';
import {useTextScale} from '@/theme/useTextScale';

import {
  describeRouteLength,
  listRouteNotes,
  type RouteNote,
} from '../describePlan';
import {summarizeRoute} from '../summarizeRoute';
import {CountTile} from './CountTile';
import {Notice} from './Notice';

/** Smaller than guidance's display text, so that the whole summary fits above Start. */
const DURATION_FONT_SIZE = 44;

const NOTE_APPEARANCES: Record<
  RouteNote['kind'],
  {icon: Glyph; isAlert: boolean}
> = {
  unmarkedCrossing: {icon: CarFront, isAlert: true},
  roadMedian: {icon: TriangleAlert, isAlert: true},
  entranceUnknown: {icon: DoorClosed, isAlert: false},
  entranceSteps: {icon: HAZARD_GLYPHS.stairs, isAlert: false},
  underground: {icon: ArrowDownToLine, isAlert: false},
  sharedStreet: {icon: Car, isAlert: false},
  inferredSidewalk: {icon: Footprints, isAlert: false},
};

export function RouteSummary({plan}: {plan: GuidancePlan}): ReactElement {
  const {t, i18n} = useTranslation('routeSetup');
  const {formatDistance, formatDuration} = useFormatters();
  const {textScale} = useTextScale();
  const navigation = useNavigation();
  const {route} = plan;
  const {crosswalkCount, stairsCount} = summarizeRoute(route);
  const notes = listRouteNotes(i18n, plan);

  function renderNotes(isAlert: boolean): ReactElement[] {
    return notes
      .filter(({kind}) => NOTE_APPEARANCES[kind].isAlert === isAlert)
      .map(({kind, text}) => (
        <Notice key={kind} text={text} {...NOTE_APPEARANCES[kind]} />
      ));
  }

  return (
    <View className="gap-2">
      <View
        accessible
        accessibilityLabel={describeRouteLength(i18n, plan)}
        className="flex-row flex-wrap items-baseline gap-x-3">
        <AppText variant="display" maxFontSize={DURATION_FONT_SIZE * textScale}>
          {formatDuration(route.durationS)}
        </AppText>
        <AppText variant="title" color="textMuted">
          {formatDistance(route.distanceM)}
        </AppText>
      </View>
      {renderNotes(true)}
      <ButtonPair>
        <CountTile
          icon={HAZARD_GLYPHS.crosswalk}
          count={crosswalkCount}
          name={t('summary.crosswalks', {count: crosswalkCount})}
          label={t('summary.crosswalkCount', {count: crosswalkCount})}
        />
        <CountTile
          icon={HAZARD_GLYPHS.stairs}
          count={stairsCount}
          name={t('summary.stairs')}
          label={t('summary.stairsCount', {count: stairsCount})}
        />
      </ButtonPair>
      {renderNotes(false)}
      <LinkRow
        icon={ListOrdered}
        label={t('summary.preview', {count: route.steps.length})}
        onPress={() => navigation.navigate('RouteSteps', {route})}
      />
    </View>
  );
}
