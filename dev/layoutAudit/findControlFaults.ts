import type {LayoutFinding} from './LayoutFinding';
import {CONTROL_SELECTOR, isShown} from './dom';

const MIN_CONTROL_SIZE_PX = 56;

function checkControl(control: HTMLElement): LayoutFinding[] {
  const findings: LayoutFinding[] = [];
  const name = (control.ariaLabel ?? control.innerText).trim();
  const {offsetWidth, offsetHeight} = control;
  const size = `${offsetWidth}x${offsetHeight}`;
  if (name === '') {
    findings.push({
      kind: 'unnamed_control',
      subject: control.role ?? control.localName,
      detail: `of size ${size} has no name`,
    });
  }
  if (Math.min(offsetWidth, offsetHeight) < MIN_CONTROL_SIZE_PX) {
    findings.push({
      kind: 'small_control',
      subject: name,
      detail: `measures ${size}`,
    });
  }
  const {left, right} = control.getBoundingClientRect();
  if (Math.round(left) < 0 || Math.round(right) > innerWidth) {
    findings.push({
      kind: 'sideways_overflow',
      subject: name,
      detail: 'is a control beyond the side of the screen',
    });
  }
  return findings;
}

export function findControlFaults(root: Element): LayoutFinding[] {
  return [...root.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(isShown)
    .flatMap(checkControl);
}
