import { TOUCH_TARGET } from '../../../src/themes/metrics';
import { shown, shownTexts } from './shown';

export interface LayoutFault {
  kind: 'shortened' | 'overflows' | 'split' | 'overlaps' | 'small target';
  text: string;
}

/** A word or an icon, where it is drawn. */
interface Ink {
  text: string;
  element: Element;
  boxes: DOMRect[];
}

const SLACK_PX = 1.5;
const ICON = 'svg[viewBox="0 0 24 24"]';
const CONTROL = `input, textarea, ${['button', 'tab', 'link', 'radio', 'switch', 'checkbox'].map(role => `[role=${role}]`).join()}`;

export function layoutFaults(): LayoutFault[] {
  const inks = [
    ...shownTexts().flatMap(wordsOf),
    ...shown(ICON).map(element => ({
      text: 'an icon',
      element,
      boxes: [element.getBoundingClientRect()],
    })),
  ];
  return [
    ...inks.flatMap(overflowOf),
    ...inks.filter(isSplit).map(({ text }) => fault('split', text)),
    ...overlapsAmong(inks),
    ...shown(CONTROL)
      .filter(isSmall)
      .map(each => fault('small target', each.ariaLabel ?? each.textContent)),
  ];
}

const fault = (kind: LayoutFault['kind'], text: string) => ({ kind, text });

function wordsOf(node: Text): Ink[] {
  const range = new Range();
  const words = node.data.matchAll(/[\p{L}\p{N}][\p{L}\p{M}\p{N}:–\u2060]*/gu);
  return Array.from(words, ({ 0: word, index }) => {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return {
      text: node.data,
      element: node.parentElement!,
      // Letters fill only the middle of their font's height.
      boxes: Array.from(range.getClientRects())
        .filter(({ width }) => width > 0)
        .map(
          ({ x, y, width, height }) =>
            new DOMRect(x, y + height / 4, width, height / 2),
        ),
    };
  });
}

function overflowOf({ text, element, boxes }: Ink): LayoutFault[] {
  let scrollsDown = false;
  let floats = false;
  for (let box: Element | null = element; box; box = box.parentElement) {
    const style = getComputedStyle(box);
    if (style.overflowX === 'auto') {
      break;
    }
    scrollsDown ||= style.overflowY === 'auto';
    const { left, right, top, bottom } = box.getBoundingClientRect();
    const sticksOut = (ink: DOMRect) =>
      Math.max(left - ink.left, ink.right - right) > SLACK_PX ||
      (!scrollsDown && Math.max(top - ink.top, ink.bottom - bottom) > SLACK_PX);
    const holdsIt =
      style.display !== 'contents' && (!floats || style.overflowX === 'hidden');
    floats ||= ['absolute', 'fixed'].includes(style.position);
    if (holdsIt && boxes.some(sticksOut)) {
      const hasEllipsis =
        style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      return [fault(hasEllipsis ? 'shortened' : 'overflows', text)];
    }
  }
  return [];
}

/** Broken over two lines, as only an e-mail address may be. */
function isSplit({ text, boxes }: Ink): boolean {
  return !text.includes('@') && boxes.some(box => box.top > boxes[0]!.bottom);
}

function overlapsAmong(all: Ink[]): LayoutFault[] {
  return all.flatMap((ink, index) =>
    all
      .slice(0, index)
      .filter(other => other.element !== ink.element && touches(ink, other))
      .filter(other => planeOf(other.element) === planeOf(ink.element))
      .filter(other => [ink, other].flatMap(overflowOf).length === 0)
      .map(other => fault('overlaps', `${ink.text} / ${other.text}`)),
  );
}

function touches(one: Ink, other: Ink): boolean {
  return one.boxes.some(a =>
    other.boxes.some(
      b =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK_PX &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK_PX,
    ),
  );
}

/** A toast or a badge is meant to float, and content to scroll under the bars. */
function planeOf(element: Element): Element {
  const { overflowY, position } = getComputedStyle(element);
  return overflowY === 'auto' ||
    position === 'absolute' ||
    !element.parentElement
    ? element
    : planeOf(element.parentElement);
}

function isSmall(control: Element): boolean {
  const target = control.parentElement?.closest(CONTROL) ?? control;
  const { width, height } = target.getBoundingClientRect();
  return Math.round(Math.min(width, height)) < TOUCH_TARGET;
}
