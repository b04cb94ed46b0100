import type {Block} from '@inkleaf/model/blocks';
import {
  createFileContent,
  createImageContent,
} from '@inkleaf/model/conversion/blockContent';
import type {HtmlConversionOptions} from '@inkleaf/model/conversion/html/context';
import {convertHtmlToBlocks} from '@inkleaf/model/conversion/htmlToBlocks';
import {parseWebUrl} from '../source';
import {getTargetUrl, type FindTarget} from './conversion';

/** Converts HTML whose links and images may refer to other parts of the import. */
export function convertLinkedHtml(
  html: string,
  findTarget: FindTarget,
  convertElement?: HtmlConversionOptions['convertElement'],
): Block[] {
  return convertHtmlToBlocks(html, {
    convertElement,
    resolveLink(url) {
      const target = findTarget(url);
      return target && getTargetUrl(target);
    },
    resolveImage(url, alt) {
      const target = findTarget(url);
      if (target && target.kind !== 'note') {
        return createFileContent(target, alt);
      }
      return parseWebUrl(url) ? createImageContent(url, alt) : undefined;
    },
  });
}
