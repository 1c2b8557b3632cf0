export type LayoutFindingKind =
  | 'clipped_text'
  | 'overlapping_text'
  | 'sideways_overflow'
  | 'split_word'
  | 'low_contrast'
  | 'small_control'
  | 'unnamed_control';

export interface LayoutFinding {
  kind: LayoutFindingKind;
  /** The text or the control's name. */
  subject: string;
  detail: string;
}
