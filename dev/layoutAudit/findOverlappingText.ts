import type {LayoutFinding} from './LayoutFinding';
import {type TextRun, isShown, isVerticalScroller, listAncestors} from './dom';
import {type Box, TOLERANCE_PX, hasArea, intersectBoxes} from './geometry';

interface Shape {
  name: string;
  element: Element;
  scroller: Element | undefined;
  boxes: Box[];
}

function createShape(name: string, element: Element, boxes: Box[]): Shape {
  const ancestors = listAncestors(element);
  const scroller = ancestors.find(isVerticalScroller);
  const clipBounds = ancestors
    .slice(0, scroller && ancestors.indexOf(scroller))
    .filter(ancestor => getComputedStyle(ancestor).overflowY === 'hidden')
    .map(ancestor => ancestor.getBoundingClientRect());
  return {
    name,
    element,
    scroller,
    boxes: boxes.map(box => clipBounds.reduce<Box>(intersectBoxes, box)),
  };
}

/** A rotated graphic is left out, because its bounding box is larger than its drawing. */
function listIconShapes(root: Element): Shape[] {
  return [...root.querySelectorAll('svg')]
    .filter(
      icon =>
        isShown(icon) &&
        Math.abs(icon.getBoundingClientRect().width - icon.clientWidth) <=
          TOLERANCE_PX,
    )
    .map(icon => createShape('an icon', icon, [icon.getBoundingClientRect()]));
}

/** Scrolled-out content can meet only content of its own scroller. */
function getComparableBoxes({boxes, scroller}: Shape, other: Shape): Box[] {
  if (!scroller || scroller === other.scroller) {
    return boxes;
  }
  const bounds = scroller.getBoundingClientRect();
  return boxes.map(box => intersectBoxes(box, bounds));
}

function isOverlapping(first: Shape, second: Shape): boolean {
  const secondBoxes = getComparableBoxes(second, first);
  return getComparableBoxes(first, second).some(firstBox =>
    secondBoxes.some(secondBox => hasArea(intersectBoxes(firstBox, secondBox))),
  );
}

/** True when `lower` is hidden from screen readers and lies under an opaque background of `upper`: the map under its credit, or a swipe action under its row. */
function isCoveredByDesign(
  {element: lower}: Shape,
  {element: upper}: Shape,
): boolean {
  const isDrawnEarlier =
    (lower.compareDocumentPosition(upper) &
      Node.DOCUMENT_POSITION_FOLLOWING) !==
    0;
  return (
    isDrawnEarlier &&
    lower.closest('[aria-hidden="true"]') !== null &&
    listAncestors(upper).some(
      ancestor =>
        !ancestor.contains(lower) &&
        getComputedStyle(ancestor).backgroundColor.startsWith('rgb('),
    )
  );
}

/** Finds text that intersects other text or an icon. */
export function findOverlappingText(
  root: Element,
  runs: TextRun[],
): LayoutFinding[] {
  const texts = runs.map(({text, element, words}) =>
    createShape(
      text,
      element,
      words.flatMap(({boxes}) => boxes),
    ),
  );
  const shapes = [...texts, ...listIconShapes(root)];
  return texts.flatMap((text, index) =>
    shapes
      .slice(index + 1)
      .filter(
        other =>
          isOverlapping(text, other) &&
          !isCoveredByDesign(text, other) &&
          !isCoveredByDesign(other, text),
      )
      .map(other => ({
        kind: 'overlapping_text',
        subject: text.name,
        detail: `overlaps ${other.name}`,
      })),
  );
}
