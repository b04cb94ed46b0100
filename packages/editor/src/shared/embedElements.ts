import {getStringField, type Block} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {dequal} from 'dequal/lite';
import type {BlockAnnotation, EmbedPresentation} from '../protocol';
import type {ActionHandler} from './annotationElements';
import {createButton, createElement, createIcon} from './dom';

export function getEmbedTitle(
  block: Block,
  {title}: EmbedPresentation,
): string {
  return (
    title || getEmbedLabel(block) || (block.type === 'image' ? 'Image' : 'File')
  );
}

function createBadge({
  label,
  color,
}: NonNullable<EmbedPresentation['badge']>): HTMLElement {
  const badge = createElement('span', {class: 'ink-badge'}, label);
  badge.style.backgroundColor = color;
  return badge;
}

function createCaption(
  block: Block,
  presentation: EmbedPresentation,
): HTMLElement {
  const {badge, subtitle = getStringField(block, 'url')} = presentation;
  return createElement(
    'span',
    {class: 'ink-embed-caption'},
    badge && createBadge(badge),
    createElement(
      'span',
      {class: 'ink-embed-text'},
      createElement(
        'span',
        {class: 'ink-embed-title'},
        getEmbedTitle(block, presentation),
      ),
      subtitle &&
        createElement('span', {class: 'ink-embed-subtitle'}, subtitle),
    ),
    createIcon(block.type === 'audio' ? 'play' : 'open'),
  );
}

/** Returns the progress, status, warning and actions of an embed. CSS hides the element when it is empty. */
export function createEmbedStatus(
  {progress, status, warning, actions = []}: EmbedPresentation,
  onAction: ActionHandler,
): HTMLElement {
  return createElement(
    'span',
    {class: 'ink-embed-status'},
    progress !== undefined &&
      createElement('progress', {
        value: progress,
        'aria-label': 'Upload progress',
      }),
    status && createElement('span', {class: 'ink-status'}, status),
    warning &&
      createElement('span', {class: 'ink-warning', role: 'status'}, warning),
    ...actions.map(({action, label}) =>
      createButton({class: 'ink-action'}, () => onAction(action), label),
    ),
  );
}

export function createEmbedImage(
  {imageUrl, imageWidth, imageHeight}: EmbedPresentation,
  title: string,
): HTMLElement | undefined {
  return imageUrl
    ? createElement('img', {
        src: imageUrl,
        alt: title,
        width: imageWidth,
        height: imageHeight,
        draggable: 'false',
      })
    : undefined;
}

/** A picture without a `title` is drawn alone, unless it fails to load; any other embed has a caption. */
export function createEmbedElement(
  block: Block,
  presentation: EmbedPresentation,
  onAction: ActionHandler,
  onRemove: () => void,
): HTMLElement {
  const title = getEmbedTitle(block, presentation);
  const hasCaption = !presentation.imageUrl || Boolean(presentation.title);
  const image = createEmbedImage(presentation, title);
  image?.addEventListener('error', () => {
    image.closest('.ink-picture')?.classList.remove('ink-picture');
    image.replaceWith(hasCaption ? '' : createCaption(block, presentation));
  });
  return createElement(
    'div',
    {
      class: hasCaption ? 'ink-embed' : 'ink-embed ink-picture',
      'data-embed-type': block.type,
    },
    createButton(
      {class: 'ink-embed-open', 'aria-label': `Open ${title}`},
      () => onAction('open'),
      image,
      hasCaption && createCaption(block, presentation),
    ),
    createEmbedStatus(presentation, onAction),
    createButton(
      {class: 'ink-embed-remove', 'aria-label': `Remove ${title}`},
      () => {
        onRemove();
        onAction('removed');
      },
      createIcon('remove'),
    ),
  );
}

function omitProgressValue({embed, ...annotation}: BlockAnnotation): object {
  return {...annotation, ...embed, progress: embed?.progress !== undefined};
}

/**
 * Updates `element` in place and returns true when at most the progress differs. Rebuilding it on
 * each step of an upload would replace its Cancel button between press and release.
 */
export function tryUpdateProgress(
  element: HTMLElement,
  before: BlockAnnotation,
  after: BlockAnnotation,
): boolean {
  if (!dequal(omitProgressValue(before), omitProgressValue(after))) {
    return false;
  }
  element
    .querySelector('progress')
    ?.setAttribute('value', String(after.embed?.progress));
  return true;
}
