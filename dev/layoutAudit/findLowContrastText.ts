import {blend, wcagContrast} from 'culori';

import type {LayoutFinding} from './LayoutFinding';
import {type TextRun, isShown, listAncestors} from './dom';

const MIN_CONTRAST_RATIO = 7;

/** Returns the color on the screen where `element` paints `color`, through the backgrounds and opacities of its ancestors. */
function compositeColor(
  element: Element,
  color: string,
): ReturnType<typeof blend> {
  return listAncestors(element).reduce(
    (foreground, ancestor) => {
      const {backgroundColor, opacity} = getComputedStyle(ancestor);
      const layer = blend([backgroundColor, foreground]);
      return {...layer, alpha: (layer.alpha ?? 1) * Number(opacity)};
    },
    blend([color]),
  );
}

function checkContrast(
  subject: string,
  element: Element,
  color: string,
): LayoutFinding[] {
  const ratio = wcagContrast(
    compositeColor(element, color),
    compositeColor(element, 'transparent'),
  );
  return ratio < MIN_CONTRAST_RATIO
    ? [
        {
          kind: 'low_contrast',
          subject,
          detail: `has a contrast of ${ratio.toFixed(2)}:1`,
        },
      ]
    : [];
}

export function findLowContrastText(
  root: Element,
  runs: TextRun[],
): LayoutFinding[] {
  const fields = [
    ...root.querySelectorAll<HTMLInputElement>('input, textarea'),
  ].filter(field => isShown(field) && (field.value || field.placeholder));
  return [
    ...runs.flatMap(({text, element}) =>
      checkContrast(text, element, getComputedStyle(element).color),
    ),
    ...fields.flatMap(field =>
      checkContrast(
        field.value || field.placeholder,
        field,
        getComputedStyle(field, field.value ? null : '::placeholder').color,
      ),
    ),
  ];
}
