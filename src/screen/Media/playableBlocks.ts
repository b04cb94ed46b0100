import type {Block} from '@inkleaf/model/blocks';

export function isMediaBlock({type}: Block): boolean {
  return type === 'audio' || type === 'video';
}

export function isLinkBlock({type}: Block): boolean {
  return type === 'video_link' || type === 'prototype_link';
}

export function isPlayableBlock(block: Block): boolean {
  return isMediaBlock(block) || isLinkBlock(block);
}
