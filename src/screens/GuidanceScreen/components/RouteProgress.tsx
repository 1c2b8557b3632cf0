import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GuidanceView} from '@/atoms/guidance';
import {AppText} from '@/components/AppText';
import {useFormatters} from '@/i18n/useFormatters';
import {formatSpokenDistance, formatSpokenDuration} from '@/speech/spokenUnits';
import {getFittingFontSize} from '@/theme/getFittingFontSize';
import {getFontStyle} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';

/** Holds "25 min · 1.5 km" at text scale 1. */
const FIGURES_WIDTH = 150;

interface RouteProgressProps {
  view: GuidanceView;
  contentWidth: number;
}

export function RouteProgress({
  view,
  contentWidth,
}: RouteProgressProps): ReactElement {
  const {t, i18n} = useTranslation('guidance');
  const {formatDistance, formatDuration} = useFormatters();
  const {textScale} = useTextScale();
  const {name} = view.plan.place;
  const hasArrived = view.state === 'arrived';

  // Decided from the name alone: a line that wraps as the figures change would move the instruction.
  const nameWidth = contentWidth - FIGURES_WIDTH * textScale;
  const hasName =
    getFittingFontSize(name, nameWidth) >=
    getFontStyle('body', textScale).fontSize;

  return (
    <View
      accessible
      accessibilityLabel={
        hasArrived
          ? name
          : t('progress', {
              name,
              duration: formatSpokenDuration(i18n, view.remainingDurationS),
              distance: formatSpokenDistance(i18n, view.remainingDistanceM),
            })
      }
      className="gap-2 pb-3">
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="label">
          {hasArrived
            ? t('title.arrived.short')
            : `${formatDuration(view.remainingDurationS)} · ${formatDistance(view.remainingDistanceM)}`}
        </AppText>
        {hasName && (
          <AppText color="textMuted" className="shrink">
            {name}
          </AppText>
        )}
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-divider">
        <View
          className="h-full rounded-full bg-accent"
          style={{width: `${(hasArrived ? 1 : view.progressRatio) * 100}%`}}
        />
      </View>
    </View>
  );
}
