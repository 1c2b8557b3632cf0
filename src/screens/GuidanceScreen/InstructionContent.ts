import type {TFunction, i18n as I18n} from 'i18next';

import type {Glyph} from '@/components/Icon';
import type {Formatters} from '@/i18n/createFormatters';

export type InstructionTone = 'plain' | 'turn' | 'hazard' | 'alert' | 'success';

/** One of the card's largest lines. */
export interface InstructionLine {
  text: string;
  /** With its unit spelled out. */
  spokenText: string;
}

/** An instruction in words and pictures. */
export interface InstructionContent {
  tone: InstructionTone;
  icon: Glyph;
  title: string;
  /** One or two: usually the hour and the distance. */
  lines: InstructionLine[];
  /** The most important first. Empty strings are skipped. */
  details: string[];
  /** `null` while the heading is unavailable; absent where the walker is not directed. */
  dialHour?: number | null;
}

export type InstructionBody = Pick<
  InstructionContent,
  'lines' | 'details' | 'dialHour'
>;

export interface DescriptionContext extends Formatters {
  i18n: I18n;
  t: TFunction<'guidance'>;
  wording: 'full' | 'short';
}
