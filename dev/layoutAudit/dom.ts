import type {Box} from './geometry';

export const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map(
    role => `[role="${role}"]`,
  ),
  'a[href]',
  'button',
  'input',
  'textarea',
  '[tabindex="0"]',
].join();

/** A word has one box for each line that it is on. */
export interface Word {
  text: string;
  boxes: Box[];
}

/** A text node. It is measured word by word, because the space at the end of a wrapped line hangs outside its element. */
export interface TextRun {
  text: string;
  element: HTMLElement;
  words: Word[];
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element: Element): Element[] {
  return element.parentElement
    ? [element, ...listAncestors(element.parentElement)]
    : [element];
}

export function isVerticalScroller(element: Element): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
}

export function isShown(element: Element): boolean {
  // The tab navigator keeps an inactive screen laid out, behind the active one.
  const isInInactiveScreen = listAncestors(element).some(
    ancestor => getComputedStyle(ancestor).zIndex === '-1',
  );
  return (
    !isInInactiveScreen &&
    element.checkVisibility({opacityProperty: true, visibilityProperty: true})
  );
}

/** Returns the line boxes of a part of `node`, reduced to the height of the glyphs. */
function measureLines(node: Text, startIndex: number, endIndex: number): Box[] {
  const range = document.createRange();
  range.setStart(node, startIndex);
  range.setEnd(node, endIndex);
  const halfHeightPx =
    parseFloat(getComputedStyle(node.parentElement!).fontSize) * 0.45;
  return [...range.getClientRects()]
    .filter(({width}) => width > 0)
    .map(({left, right, top, bottom}) => ({
      left,
      right,
      top: (top + bottom) / 2 - halfHeightPx,
      bottom: (top + bottom) / 2 + halfHeightPx,
    }));
}

/** A no-break space does not separate words. */
function measureWords(node: Text): Word[] {
  return [...node.data.matchAll(/[^ \n]+/g)].map(({0: text, index}) => ({
    text,
    boxes: measureLines(node, index, index + text.length),
  }));
}

export function listTextRuns(root: Element): TextRun[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const runs: TextRun[] = [];
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (node.data.trim() !== '' && isShown(element)) {
      runs.push({text: node.data, element, words: measureWords(node)});
    }
  }
  return runs;
}
