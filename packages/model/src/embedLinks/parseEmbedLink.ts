import {getStringField, type Block} from '../blocks';
import {findClipUrl, getSiteName} from '../clips';
import {EMBED_PROVIDERS} from './providers';

export interface EmbedLink {
  /** The normalized http(s) URL, which a block stores and "Open link" opens. */
  url: string;
  embedUrl: string;
  /** `audio` and `video` are media files; a `page` needs a frame. */
  kind: 'audio' | 'video' | 'page';
  siteName: string;
}

const NON_HTTP_SCHEME =
  /^\s*(javascript|data|blob|file|view-source|intent):\S/i;
const IFRAME_SOURCE = /<iframe\s[^<>]*?\bsrc=["']([^"']+)/i;

function findUrl(text: string): URL | undefined {
  const iframeSource = IFRAME_SOURCE.exec(text)?.[1]
    ?.replace(/^\/\//, 'https://')
    .replace(/&amp;/g, '&');
  const url = NON_HTTP_SCHEME.test(text)
    ? undefined
    : findClipUrl(iframeSource ?? text);
  try {
    return url ? new URL(url) : undefined;
  } catch {
    return undefined;
  }
}

function inferKind({pathname}: URL): EmbedLink['kind'] {
  if (/\.(mp4|m4v|mov|webm|ogv)$/i.test(pathname)) {
    return 'video';
  }
  return /\.(mp3|m4a|aac|wav|flac|og[ag]|opus)$/i.test(pathname)
    ? 'audio'
    : 'page';
}

/** `text` is a URL, share text around one, or iframe code. Returns undefined unless it has exactly one http(s) URL. */
export function parseEmbedLink(text: string): EmbedLink | undefined {
  const url = findUrl(text);
  if (!url) {
    return undefined;
  }
  const provider = EMBED_PROVIDERS.find(({domains}) =>
    domains.some(domain => `.${url.hostname}`.endsWith(`.${domain}`)),
  );
  const providerUrl = provider?.createEmbedUrl(url);
  return {
    url: url.href,
    embedUrl: providerUrl ?? url.href,
    kind: providerUrl ? 'page' : inferKind(url),
    siteName: provider?.siteName ?? getSiteName(url.href),
  };
}

export function getEmbedLink(block: Block): EmbedLink | undefined {
  return parseEmbedLink(getStringField(block, 'url') ?? '');
}
