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
  return {
    name,
    element,
    boxes,
    scroller: listAncestors(element).find(isVerticalScroller),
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

/** True for a label with a background of its own on top of a drawing, such as the map's credit. */
function isLabelOnGraphic(text: Shape, icon: Shape): boolean {
  const isDrawnLater =
    icon.element.compareDocumentPosition(text.element) &
    Node.DOCUMENT_POSITION_FOLLOWING;
  return (
    isDrawnLater !== 0 &&
    listAncestors(text.element).some(
      ancestor =>
        !ancestor.contains(icon.element) &&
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
  const icons = listIconShapes(root);
  return texts.flatMap((text, index) =>
    [
      ...texts.slice(index + 1).filter(other => isOverlapping(text, other)),
      ...icons.filter(
        icon => isOverlapping(text, icon) && !isLabelOnGraphic(text, icon),
      ),
    ].map(other => ({
      kind: 'overlapping_text',
      subject: text.name,
      detail: `overlaps ${other.name}`,
    })),
  );
}
