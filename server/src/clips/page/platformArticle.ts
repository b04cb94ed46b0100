import {escape} from 'es-toolkit';
import {getAttribute, type Article, type PageDocument} from './parseDocument';

const PLATFORM_HOSTNAME = 'mp.weixin.qq.com';
const DELETED_NOTICE = '已被发布者删除';
const BLOCKED_NOTICE = '环境异常';

function getTitle(document: PageDocument): string {
  return (
    document.querySelector('#activity-name')?.textContent.trim() ||
    getAttribute(document, 'meta[property="og:title"]', 'content') ||
    document.title
  );
}

/** An image post lists its pictures only in a script. */
function extractImagePost(document: PageDocument): Article | undefined {
  const imageUrls = [...document.querySelectorAll('script')]
    .map((script): string => script.textContent)
    .filter(source => source.includes('picture_page_info_list'))
    .flatMap(source => [
      ...source.matchAll(/\bcdn_url:\s*['"](https?:[^'"\\]+)/g),
    ])
    .map(([, url = '']) => url);
  if (imageUrls.length === 0) {
    return undefined;
  }
  const caption = getAttribute(document, 'meta[name="description"]', 'content');
  const images = [...new Set(imageUrls)].map(
    url => `<img src="${escape(url)}">`,
  );
  return {
    title: getTitle(document),
    html: `${images.join('')}<p>${escape(caption)}</p>`,
  };
}

/** The platform answers 200 for a deleted article and for a blocked client. */
function detectErrorPage(
  document: PageDocument,
  url: URL,
): Article | undefined {
  const text: string = document.body.textContent;
  if (text.includes(DELETED_NOTICE)) {
    return {failure: 'notFound'};
  }
  return text.includes(BLOCKED_NOTICE) || url.pathname.includes('captcha')
    ? {failure: 'refused'}
    : undefined;
}

/**
 * Extracts an official-account article, or returns undefined for any other page. Readability finds
 * nothing in one, because its body is hidden until a script runs.
 */
export function extractPlatformArticle(
  document: PageDocument,
  url: URL,
): Article | undefined {
  const body = document.querySelector('#js_content');
  if (body?.textContent.trim() || body?.querySelector('img')) {
    for (const lineNumbers of body.querySelectorAll(
      '.code-snippet__line-index',
    )) {
      lineNumbers.remove();
    }
    return {title: getTitle(document), html: body.innerHTML};
  }
  const redirectUrl = getAttribute(document, '#js_share_source', 'data-url');
  if (redirectUrl) {
    return {redirectUrl};
  }
  return url.hostname === PLATFORM_HOSTNAME
    ? (extractImagePost(document) ?? detectErrorPage(document, url))
    : undefined;
}
