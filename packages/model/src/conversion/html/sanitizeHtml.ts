import type {Block} from '../../blocks';
import {createNameSet, DISCARDED_ELEMENTS, isAllowedElement} from './elements';
import {
  getIntegerAttribute,
  parseHtml,
  type HtmlElement,
  type HtmlNode,
} from './parseHtml';
import {
  escapeHtml,
  renderCheckbox,
  renderEmbed,
  renderImage,
  renderLink,
  type HtmlRenderOptions,
} from './renderElements';

/** An element with this attribute stands for the embed block at that index. */
export const EMBED_INDEX_ATTRIBUTE = 'data-embed-index';

const VOID_ELEMENTS = createNameSet('br hr wbr');

const ALLOWED_ATTRIBUTE_VALUES = Object.entries({
  align: /^(?:left|center|right)$/,
  class: /^(?:language-[\w+#.-]+|task-list-item)$/,
  colspan: /^\d{1,2}$/,
  dir: /^(?:ltr|rtl|auto)$/,
  open: /^/,
  rowspan: /^\d{1,3}$/,
  start: /^\d{1,9}$/,
  title: /^/,
});

function renderStartTag({name, attributes}: HtmlElement): string {
  const allowedAttributes = ALLOWED_ATTRIBUTE_VALUES.map(
    ([attributeName, pattern]) => {
      const value = attributes[attributeName];
      return value !== undefined && pattern.test(value)
        ? ` ${attributeName}="${escapeHtml(value)}"`
        : '';
    },
  );
  return `<${name}${allowedAttributes.join('')}>`;
}

function renderElement(
  element: HtmlElement,
  innerHtml: string,
  options: HtmlRenderOptions,
): string {
  const {name, attributes} = element;
  switch (name) {
    case 'a':
      return renderLink(innerHtml, attributes.href, options);
    case 'img':
      return renderImage(attributes.src ?? '', attributes.alt ?? '', options);
    case 'input':
      return attributes.type === 'checkbox'
        ? renderCheckbox('checked' in attributes)
        : '';
    default:
      if (VOID_ELEMENTS.has(name)) {
        return renderStartTag(element);
      }
      return isAllowedElement(name)
        ? `${renderStartTag(element)}${innerHtml}</${name}>`
        : innerHtml;
  }
}

/** Rebuilds `html` from allowed elements, attributes and URL schemes; no input markup is copied. */
export function sanitizeHtml(
  html: string,
  options: HtmlRenderOptions,
  embeds: readonly Block[] = [],
): string {
  function renderNode(node: HtmlNode): string {
    if (typeof node === 'string') {
      return escapeHtml(node);
    }
    const embed =
      embeds[getIntegerAttribute(node, EMBED_INDEX_ATTRIBUTE) ?? -1];
    if (embed) {
      return renderEmbed(embed, options);
    }
    return DISCARDED_ELEMENTS.has(node.name)
      ? ''
      : renderElement(node, node.children.map(renderNode).join(''), options);
  }
  return renderNode(parseHtml(html));
}
