import type {LayoutFinding} from './LayoutFinding';
import {
  CONTROL_SELECTOR,
  type TextRun,
  isShown,
  isVerticalScroller,
  listAncestors,
} from './dom';
import {
  type Box,
  TOLERANCE_PX,
  getHorizontalExcessPx,
  getVerticalExcessPx,
} from './geometry';

/** A word that needs more than the screen's width less this can only be split. It covers the margins and a card's padding. */
const TEXT_INSET_PX = 72;

function getSafeArea(): Box {
  const style = getComputedStyle(document.documentElement);
  return {
    left: 0,
    top: parseFloat(style.getPropertyValue('--status-bar-height')),
    right: innerWidth,
    bottom:
      innerHeight - parseFloat(style.getPropertyValue('--home-bar-height')),
  };
}

function isBoundary(element: Element): boolean {
  const {overflowX, overflowY} = getComputedStyle(element);
  return (
    overflowX !== 'visible' ||
    overflowY !== 'visible' ||
    element.matches(CONTROL_SELECTOR)
  );
}

/** Returns `wordBox` as it lies when scrolled to the middle of `scroller`, or as near to it as scrolling allows. */
function scrollToMiddle(wordBox: Box, scroller: Element): Box {
  const bounds = scroller.getBoundingClientRect();
  const distancePx =
    (wordBox.top + wordBox.bottom - bounds.top - bounds.bottom) / 2;
  const maxDistancePx =
    scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
  const shiftPx = Math.min(
    Math.max(distancePx, -scroller.scrollTop),
    maxDistancePx,
  );
  return {
    ...wordBox,
    top: wordBox.top - shiftPx,
    bottom: wordBox.bottom - shiftPx,
  };
}

function checkWordBox(
  wordBox: Box,
  boundaries: Element[],
): Omit<LayoutFinding, 'subject'> | null {
  const safeArea = getSafeArea();
  if (getHorizontalExcessPx(wordBox, safeArea) > TOLERANCE_PX) {
    return {
      kind: 'sideways_overflow',
      detail: 'extends beyond the side of the screen',
    };
  }
  let box = wordBox;
  for (const boundary of boundaries) {
    if (isVerticalScroller(boundary)) {
      box = scrollToMiddle(box, boundary);
    }
    const bounds = boundary.getBoundingClientRect();
    const excessPx = Math.max(
      getHorizontalExcessPx(box, bounds),
      getVerticalExcessPx(box, bounds),
    );
    if (excessPx > TOLERANCE_PX) {
      const size = `${Math.round(bounds.width)}x${Math.round(bounds.height)}`;
      return {
        kind: 'clipped_text',
        detail: `extends ${Math.round(excessPx)} px beyond its ${size} container`,
      };
    }
  }
  return getVerticalExcessPx(box, safeArea) > TOLERANCE_PX
    ? {kind: 'clipped_text', detail: 'lies under a system bar'}
    : null;
}

/** Finds text that no vertical scrolling brings wholly into its containers and the safe area. */
export function findClippedText({
  text,
  element,
  words,
}: TextRun): LayoutFinding[] {
  const boundaries = listAncestors(element).filter(isBoundary);
  const faults = words
    .flatMap(({boxes}) => boxes)
    .flatMap(box => checkWordBox(box, boundaries) ?? []);
  return faults.slice(0, 1).map(fault => ({...fault, subject: text}));
}

/** Finds words that break across lines although the screen is wide enough for them. A break at punctuation is legitimate. */
export function findSplitWords({words}: TextRun): LayoutFinding[] {
  return words
    .filter(({text, boxes}) => {
      const widthPx = boxes.reduce(
        (sumPx, {left, right}) => sumPx + right - left,
        0,
      );
      return (
        boxes.length > 1 &&
        !/.[-–/·(~:]./.test(text) &&
        widthPx <= innerWidth - TEXT_INSET_PX
      );
    })
    .map(({text}) => ({
      kind: 'split_word',
      subject: text,
      detail: 'breaks across lines in a narrow container',
    }));
}

/** A single-line field cuts off a placeholder that is too wide. */
export function findClippedPlaceholders(root: Element): LayoutFinding[] {
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  return [...root.querySelectorAll<HTMLInputElement>('input:placeholder-shown')]
    .filter(input => {
      const {font, paddingLeft, paddingRight} = getComputedStyle(input);
      context.font = font;
      const availablePx =
        input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return (
        isShown(input) &&
        context.measureText(input.placeholder).width >
          availablePx + TOLERANCE_PX
      );
    })
    .map(input => ({
      kind: 'clipped_text',
      subject: input.placeholder,
      detail: 'is a placeholder wider than its field',
    }));
}
