import {createRichText, type Span} from '../../richText';
import {createContent, type BlockContent} from '../blockContent';
import {TASK_MARKER} from '../markdown/syntax';
import {resolveNesting} from '../nesting';
import {isListTag} from './elements';
import {
  findDescendant,
  getClassNames,
  getIntegerAttribute,
  getTextContent,
  type HtmlElement,
} from './parseHtml';
import {getInlineStyle, type Style} from './styles';

/** An item with neither `number` nor `done` is a bullet. */
export interface ListMarker {
  number?: number;
  done?: boolean;
  /** From 1, when the source states the nesting level instead of nesting its elements. */
  level?: number;
}

export interface ListState {
  /** Present in an ordered list. */
  nextNumber?: number;
  isChecklist: boolean;
}

export function createListState(element: HtmlElement, style: Style): ListState {
  return {
    nextNumber:
      element.name === 'ol'
        ? (getIntegerAttribute(element, 'start') ?? 1)
        : undefined,
    isChecklist:
      style['--en-todo'] === 'true' ||
      getClassNames(element).includes('checklist'),
  };
}

/** True for an `li` that holds only a nested list, as Evernote writes them. */
function isListWrapper({children}: HtmlElement): boolean {
  const nodes = children.filter(
    child => typeof child !== 'string' || child.trim() !== '',
  );
  return (
    nodes.length > 0 &&
    nodes.every(node => typeof node !== 'string' && isListTag(node.name))
  );
}

/** Returns the marker of an `li`, and advances the numbering of `list`. */
export function takeListMarker(
  element: HtmlElement,
  style: Style,
  list: ListState | undefined,
): ListMarker {
  const {attributes} = element;
  const marker: ListMarker = {
    level:
      getIntegerAttribute(element, 'data-aria-level') ??
      getIntegerAttribute(element, 'aria-level'),
  };
  const checkedValue =
    attributes['aria-checked'] ??
    attributes['data-checked'] ??
    style['--en-checked'];
  if (checkedValue !== undefined || list?.isChecklist) {
    marker.done =
      checkedValue === 'true' || getClassNames(element).includes('checked');
  }
  if (list?.nextNumber !== undefined && !isListWrapper(element)) {
    marker.number = getIntegerAttribute(element, 'value') ?? list.nextNumber;
    list.nextNumber = marker.number + 1;
  }
  return marker;
}

/** Returns the state of a checkbox, or undefined when `element` is not one. */
export function getCheckboxState(element: HtmlElement): boolean | undefined {
  if (
    element.name === 'input' &&
    element.attributes.type?.toLowerCase() === 'checkbox'
  ) {
    return 'checked' in element.attributes;
  }
  // Notion draws its checkboxes with CSS.
  const state = /\bcheckbox checkbox-(on|off)\b/.exec(
    element.attributes.class ?? '',
  )?.[1];
  return state === undefined ? undefined : state === 'on';
}

/** True for the element in which Word spells out the bullet or number of a list paragraph. */
export function isWordMarker(style: Style): boolean {
  return style['mso-list'] === 'ignore';
}

/**
 * Word writes a list item as a paragraph with an `mso-list` style. `counters` numbers the items
 * whose marker is a letter or a Roman numeral.
 */
export function takeWordListMarker(
  element: HtmlElement,
  style: Style,
  counters: Map<string, number>,
): ListMarker | undefined {
  const listKey = style['mso-list'] ?? '';
  const level = Number(/\blevel(\d+)/.exec(listKey)?.[1]);
  if (!level) {
    return undefined;
  }
  const markerElement = findDescendant(element, child =>
    isWordMarker(getInlineStyle(child)),
  );
  const markerText = getTextContent(markerElement ?? '').trim();
  // A bullet is one character, which in a symbol font may be a letter.
  if (markerText.length < 2 && !/\d/.test(markerText)) {
    return {level};
  }
  const digits = /(\d{1,9})\D?$/.exec(markerText)?.[1];
  const previousNumber = counters.get(listKey) ?? 0;
  const isNinthLetter = previousNumber === 8;
  const isFirst = (isNinthLetter ? /^\(?a\W/i : /^\(?[ai]\W/i).test(markerText);
  const countedNumber = isFirst ? 1 : previousNumber + 1;
  const number = digits ? Number(digits) : countedNumber;
  counters.set(listKey, number);
  return {level, number};
}

/** Returns undefined for an item with neither a checkbox nor the `[x]` that Notion writes for one. */
function createTodo(
  spans: Span[],
  checkboxState: boolean | undefined,
): BlockContent | undefined {
  const [firstSpan] = spans;
  const [taskMarker, taskState] = TASK_MARKER.exec(firstSpan?.text ?? '') ?? [];
  let done = checkboxState;
  if (done === undefined && firstSpan && taskMarker) {
    firstSpan.text = firstSpan.text.slice(taskMarker.length);
    done = taskState !== ' ';
  }
  // Google Docs strikes through the text of a ticked item.
  if (done && spans.every(span => span.strike)) {
    spans.forEach(span => delete span.strike);
  }
  return done === undefined
    ? undefined
    : createContent('todo', {
        text: createRichText(spans),
        done: done || undefined,
      });
}

export function createListItem(
  {number, done}: ListMarker,
  spans: Span[],
): BlockContent {
  return (
    createTodo(spans, done) ??
    createContent(number === undefined ? 'bulletItem' : 'orderedItem', {
      text: createRichText(spans),
      start: number,
    })
  );
}

/** `createListItem` gives every ordered item a `start`; only an item that restarts the numbering keeps it. */
export function removeImpliedStarts(
  contents: readonly BlockContent[],
): BlockContent[] {
  return resolveNesting(contents).map(({block, containers}) => {
    const container = containers.at(-1);
    return block.type === 'orderedItem' &&
      container?.kind === 'item' &&
      container.number === container.impliedNumber
      ? createContent(block.type, {...block.fields, start: undefined})
      : block;
  });
}
