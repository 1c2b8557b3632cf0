import type {LayoutFinding} from './LayoutFinding';
import {listTextRuns} from './dom';
import {
  findClippedPlaceholders,
  findClippedText,
  findSplitWords,
} from './findClippedText';
import {findControlFaults} from './findControlFaults';
import {findLowContrastText} from './findLowContrastText';
import {findOverlappingText} from './findOverlappingText';

/** Audits what the page shows now: the topmost sheet if one is open, else the screen. */
export function auditLayout(): LayoutFinding[] {
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.body;
  const runs = listTextRuns(root);
  return [
    ...runs.flatMap(findClippedText),
    ...runs.flatMap(findSplitWords),
    ...findClippedPlaceholders(root),
    ...findOverlappingText(root, runs),
    ...findLowContrastText(root, runs),
    ...findControlFaults(root),
  ];
}
