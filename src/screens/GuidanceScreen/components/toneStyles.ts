import type {ColorToken} from '@/theme/colors';

import type {InstructionTone} from '../InstructionContent';

interface ToneStyle {
  cardClassName: string;
  textColor: ColorToken;
  titleColor: ColorToken;
  dialColor: ColorToken;
}

/** Only hazards and alerts are solid. */
export const TONE_STYLES: Record<InstructionTone, ToneStyle> = {
  plain: {
    cardClassName: 'border-surface bg-surface',
    textColor: 'text',
    titleColor: 'text',
    dialColor: 'accent',
  },
  turn: {
    cardClassName: 'border-accent bg-surface',
    textColor: 'text',
    titleColor: 'accent',
    dialColor: 'accent',
  },
  success: {
    cardClassName: 'border-success bg-surface',
    textColor: 'text',
    titleColor: 'success',
    dialColor: 'success',
  },
  hazard: {
    cardClassName: 'border-hazardText bg-hazard',
    textColor: 'onHazard',
    titleColor: 'onHazard',
    dialColor: 'hazardText',
  },
  alert: {
    cardClassName: 'border-danger bg-danger',
    textColor: 'onDanger',
    titleColor: 'onDanger',
    dialColor: 'danger',
  },
};
