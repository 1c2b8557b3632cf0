import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {ScreenHeading} from '@/components/ScreenHeading';
import {
  getFittingFontSize,
  getFittingWordFontSize,
} from '@/theme/getFittingFontSize';
import {mergeClasses} from '@/theme/mergeClasses';
import {getFontStyle} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';

import type {InstructionContent} from '../InstructionContent';
import type {GuidanceLayout} from '../hooks/useGuidanceLayout';
import {TONE_STYLES} from './toneStyles';

/** The border and padding on each side. */
const CARD_INSET = 18;
const ICON_GAP = 10;
const ICON_SIZE = 42;
const LARGE_TEXT_ICON_SIZE = 54;

interface InstructionCardProps {
  content: InstructionContent;
  layout: GuidanceLayout;
}

/** The title and the large lines each keep one line of constant height; only the details wrap and scroll. */
export function InstructionCard({
  content: {tone, icon, title, lines, details},
  layout: {contentWidth, maxFontSize, maxSecondaryFontSize},
}: InstructionCardProps): ReactElement {
  const {textScale, isLargeText, isStacked} = useTextScale();
  const {cardClassName, textColor, titleColor} = TONE_STYLES[tone];
  const innerWidth = contentWidth - 2 * CARD_INSET;
  const iconSize = isStacked ? LARGE_TEXT_ICON_SIZE : ICON_SIZE;
  const titleHeight = Math.max(
    iconSize,
    getFontStyle('title', textScale, maxFontSize).lineHeight,
  );
  const {lineHeight} = getFontStyle('display', textScale, maxFontSize);
  // Room for two lines and one detail in every state keeps the dial still.
  const minHeight = isLargeText
    ? undefined
    : titleHeight +
      2 * lineHeight +
      getFontStyle('heading', textScale).lineHeight +
      2 * CARD_INSET;

  function getMaxFontSize(text: string, width: number): number {
    return Math.min(maxFontSize, getFittingFontSize(text, width));
  }

  return (
    <View
      testID="instruction-card"
      style={{minHeight}}
      className={mergeClasses(
        'shrink rounded-[24px] border-4 px-3.5 py-3',
        cardClassName,
      )}>
      <View
        className="flex-row items-center"
        style={{gap: ICON_GAP, minHeight: titleHeight}}>
        <Icon
          glyph={icon}
          size={iconSize}
          isScaled={false}
          color={titleColor}
        />
        <ScreenHeading
          color={titleColor}
          maxFontSize={getMaxFontSize(title, innerWidth - iconSize - ICON_GAP)}
          className="flex-1">
          {title}
        </ScreenHeading>
      </View>
      <View
        accessible
        accessibilityLabel={lines.map(line => line.spokenText).join(', ')}>
        {lines.map(({text}, index) => (
          <AppText
            key={index}
            variant="display"
            color={textColor}
            maxFontSize={getMaxFontSize(text, innerWidth)}
            style={{lineHeight}}>
            {text}
          </AppText>
        ))}
      </View>
      <ScrollView className="grow-0" persistentScrollbar>
        {details.filter(Boolean).map((detail, index) => (
          <AppText
            key={index}
            variant="heading"
            color={textColor}
            maxFontSize={Math.min(
              maxSecondaryFontSize,
              getFittingWordFontSize(detail, innerWidth),
            )}
            className="pb-1">
            {detail}
          </AppText>
        ))}
      </ScrollView>
    </View>
  );
}
