import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';
import {getHazardGlyph} from '@/components/icons/getHazardGlyph';
import {useFormatters} from '@/i18n/useFormatters';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {Maneuver, Step} from '@gilnoon/domain';

import {describeStep, hasLeg} from './describeStep';

const MANEUVER_GLYPHS: Record<Maneuver, Glyph> = {
  straight: ArrowUp,
  left: CornerUpLeft,
  right: CornerUpRight,
  slight_left: ArrowUpLeft,
  slight_right: ArrowUpRight,
  uturn: Undo2,
  arrive: MapPin,
};

function getStepGlyph(step: Step): Glyph {
  return step.hazard === 'none' && step.crossing === null
    ? MANEUVER_GLYPHS[step.maneuver]
    : getHazardGlyph(step);
}

/** One stop on a timeline. From 200% text the badge moves above the words. */
export function StepRow({step}: {step: Step}): ReactElement {
  const {t, i18n} = useTranslation('routeSetup');
  const {formatDistance} = useFormatters();
  const {isStacked} = useTextScale();
  const isHazard = step.hazard !== 'none';
  const [action, ...details] = step.text.split('. ');
  const isLast = step.maneuver === 'arrive';
  return (
    <View
      accessible
      accessibilityLabel={describeStep(i18n, step)}
      className={
        isStacked ? 'gap-2 border-b border-divider py-4' : 'flex-row gap-3.5'
      }>
      <View className={isStacked ? 'items-start' : 'items-center'}>
        <View
          className={mergeClasses(
            'rounded-full border-2 p-2.5',
            isHazard
              ? 'border-hazardText bg-hazard'
              : 'border-border bg-surface',
          )}>
          <Icon
            glyph={getStepGlyph(step)}
            size={28}
            color={isHazard ? 'onHazard' : 'accent'}
          />
        </View>
        {!isStacked && !isLast && <View className="w-1 grow bg-border" />}
      </View>
      <View className={isStacked ? 'gap-1' : 'flex-1 gap-0.5 pb-5 pt-3'}>
        <AppText variant="heading">{action.replace(/\.$/, '')}</AppText>
        {details.length > 0 && <AppText>{details.join('. ')}</AppText>}
        {hasLeg(step) && (
          <AppText color="textMuted">
            {t('steps.distanceToNext', {
              distance: formatDistance(step.distanceM),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}
