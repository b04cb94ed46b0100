import {
  createContent,
  type BlockContent,
} from '@inkleaf/model/conversion/blockContent';
import type {HtmlElement} from '@inkleaf/model/conversion/html/parseHtml';
import {convertHtmlToBlocks} from '@inkleaf/model/conversion/htmlToBlocks';
import {normalizeName} from '@inkleaf/model/names';
import {Readability} from '@mozilla/readability';
import {resolveCapturedImage, type CapturedContent} from '../capturedContent';
import {
  getAttribute,
  parseDocument,
  type Article,
  type MissingArticle,
  type PageDocument,
} from './parseDocument';
import {extractPlatformArticle} from './platformArticle';

export type PageConversion = CapturedContent | MissingArticle;

/** Link shorteners redirect with an immediate meta refresh on a page that has next to no text. */
const MAX_REDIRECT_PAGE_LENGTH = 200;
const IMMEDIATE_REFRESH = /^[0-5]\s*[;,]\s*url\s*=\s*['"]?([^'"]+)/i;
const VIDEO_PLAYER_URL =
  /^https?:\/\/(?:[\w-]+\.)*(?:youtube|youtube-nocookie|vimeo|dailymotion|bilibili|qq)\.com\//;

/** Readability does not know a long dash as a separator, and so takes the words before a colon for the site's name. */
function chooseTitle(documentTitle: string, articleTitle: string): string {
  const isTruncated =
    / [–—] /.test(documentTitle) && documentTitle.endsWith(`: ${articleTitle}`);
  return isTruncated ? documentTitle : articleTitle;
}

/** Readability keeps the menus around a short article. An unclosed `nav` can contain the article itself. */
function removeMenus(document: PageDocument): void {
  for (const menu of document.querySelectorAll('nav')) {
    if (!menu.querySelector('article, main, p')) {
      menu.remove();
    }
  }
}

function extractReadableArticle(document: PageDocument): Article {
  removeMenus(document);
  const refresh = getAttribute(
    document,
    'meta[http-equiv="refresh" i]',
    'content',
  );
  const redirectUrl = refresh.match(IMMEDIATE_REFRESH)?.[1];
  // Readability modifies the document, and finds nothing in a page that has only images.
  const wholePage = {
    title: normalizeName(document.title),
    html: document.body.innerHTML,
  };
  // Class names carry the language of a code block.
  const article = new Readability(document, {keepClasses: true}).parse();
  if (redirectUrl && (article?.length ?? 0) < MAX_REDIRECT_PAGE_LENGTH) {
    return {redirectUrl};
  }
  return article?.content
    ? {
        title: chooseTitle(wholePage.title, article.title ?? ''),
        html: article.content,
      }
    : wholePage;
}

function convertVideoFrame(
  {name, attributes}: HtmlElement,
  baseUrl: string,
): BlockContent[] | undefined {
  const source =
    name === 'iframe' && (attributes['data-src'] ?? attributes.src);
  const url = source ? URL.parse(source, baseUrl)?.href : undefined;
  return url && VIDEO_PLAYER_URL.test(url)
    ? [createContent('video_link', {url})]
    : undefined;
}

/** Converts the readable part of the page at `url` to blocks. */
export function convertPage(html: string, url: string): PageConversion {
  const document = parseDocument(html);
  const baseUrl =
    URL.parse(getAttribute(document, 'base[href]', 'href'), url)?.href ?? url;
  const article =
    extractPlatformArticle(document, new URL(url)) ??
    extractReadableArticle(document);
  if ('failure' in article) {
    return article;
  }
  if ('redirectUrl' in article) {
    return {redirectUrl: new URL(article.redirectUrl, baseUrl).href};
  }
  const blocks = convertHtmlToBlocks(article.html, {
    baseUrl,
    resolveImage: resolveCapturedImage,
    convertElement: element => convertVideoFrame(element, baseUrl),
  });
  return blocks.length > 0
    ? {title: normalizeName(article.title), blocks, files: []}
    : {failure: 'unreadable'};
}
