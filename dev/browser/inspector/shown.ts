/** The tabs behind the open one, and what stands in for the phone's own map. */
const NOT_SHOWN = '[aria-hidden=true][style*="z-index: -1"], .map';

/** The app's elements on the top screen or sheet, however far down they scroll. */
export function shown(selector: string): Element[] {
  const layers = document.querySelectorAll('#app, [aria-modal=true]');
  return Array.from(layers[layers.length - 1]!.querySelectorAll(selector))
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .filter(element => !element.closest(NOT_SHOWN));
}

export function shownTexts(): Text[] {
  return shown(':not(textarea)')
    .flatMap(element => Array.from(element.childNodes))
    .filter(node => node instanceof Text);
}

/** All that is read, by eye or by a screen reader. */
export function wording(): string[] {
  return [
    ...shownTexts().map(text => text.data),
    ...['aria-label', 'placeholder'].flatMap(name =>
      shown(`[${name}]`).map(element => element.getAttribute(name)!),
    ),
  ];
}
