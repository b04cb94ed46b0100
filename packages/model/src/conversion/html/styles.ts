import {
  getChildElements,
  getClassNames,
  getTextContent,
  type HtmlElement,
} from './parseHtml';

/** CSS declarations, with names and values in lower case. */
export type Style = Readonly<Record<string, string | undefined>>;

/** Styles by selector, for selectors of the forms `.class` and `element.class`. */
export type StyleSheet = ReadonlyMap<string, Style>;

/** Visibility is never read from a style sheet, since a selector that is ignored may override it. */
const STYLE_SHEET_PROPERTIES = ['font-weight', 'font-style', 'text-decoration'];

function parseDeclarations(declarations: string): Style {
  const style: Record<string, string> = {};
  for (const declaration of declarations.toLowerCase().split(';')) {
    const colonIndex = declaration.indexOf(':');
    if (colonIndex > 0) {
      style[declaration.slice(0, colonIndex).trim()] = declaration
        .slice(colonIndex + 1)
        .replace('!important', '')
        .trim();
    }
  }
  return style;
}

function collectCss(element: HtmlElement): string {
  return element.name === 'style'
    ? getTextContent(element)
    : getChildElements(element).map(collectCss).join('');
}

/** Reads the text formatting that Excel, Apple Notes and Google Docs exports assign by class. */
export function readStyleSheet(root: HtmlElement): StyleSheet {
  const styleSheet = new Map<string, Style>();
  const css = collectCss(root).replace(/<!--|-->|\/\*[^]*?(?:\*\/|$)/g, '');
  for (const rule of css.split('}')) {
    const [selectors = '', declarations = ''] = rule.split('{');
    const style = Object.fromEntries(
      Object.entries(parseDeclarations(declarations)).filter(([property]) =>
        STYLE_SHEET_PROPERTIES.includes(property),
      ),
    );
    for (const selector of selectors.split(',').map(text => text.trim())) {
      styleSheet.set(selector, {...styleSheet.get(selector), ...style});
    }
  }
  return styleSheet;
}

export function getInlineStyle(element: HtmlElement): Style {
  return parseDeclarations(element.attributes.style ?? '');
}

export function getStyle(element: HtmlElement, styleSheet: StyleSheet): Style {
  const style = {};
  for (const className of getClassNames(element)) {
    Object.assign(
      style,
      styleSheet.get(`.${className}`),
      styleSheet.get(`${element.name}.${className}`),
    );
  }
  return Object.assign(style, getInlineStyle(element));
}

export function isHidden(element: HtmlElement, style: Style): boolean {
  return (
    'hidden' in element.attributes ||
    style.display === 'none' ||
    style.visibility === 'hidden'
  );
}

export function hasMonospaceFont(style: Style): boolean {
  const [firstFamily = '', ...fallbacks] = (style['font-family'] ?? '').split(
    ',',
  );
  return (
    /\bmono(?:space)?\b|courier|consolas|menlo|monaco/.test(firstFamily) ||
    fallbacks.some(family => family.trim() === 'monospace')
  );
}
