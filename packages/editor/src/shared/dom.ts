export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  attributes: Record<string, string | number | undefined> = {},
  ...children: (Node | string | false | undefined)[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) {
      element.setAttribute(name, String(value));
    }
  }
  for (const child of children) {
    if (child) {
      element.append(child);
    }
  }
  return element;
}

/** Creates a button that does not take the focus, so pressing it opens no keyboard. */
export function createButton(
  attributes: Record<string, string | number>,
  onPress: () => void,
  ...children: (Node | string | false | undefined)[]
): HTMLButtonElement {
  const button = createElement(
    'button',
    {type: 'button', ...attributes},
    ...children,
  );
  button.addEventListener('mousedown', event => event.preventDefault());
  button.addEventListener('click', onPress);
  return button;
}

const ICON_PATHS = {
  comment:
    'M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-6l-4 4v-4H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  open: 'M6 7l5 5-5 5M13 7l5 5-5 5',
  play: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM10 8.5l5.5 3.5-5.5 3.5z',
  remove: 'M7 7l10 10M17 7L7 17',
  drag: 'M9 5v1M15 5v1M9 11.5v1M15 11.5v1M9 18v1M15 18v1',
};
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function createIcon(name: keyof typeof ICON_PATHS): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  path.setAttribute('d', ICON_PATHS[name]);
  icon.append(path);
  return icon;
}
