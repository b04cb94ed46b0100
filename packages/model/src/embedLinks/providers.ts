interface EmbedProvider {
  siteName: string;
  /** Each matches its subdomains too. */
  domains: string[];
  /** Returns undefined when `url` identifies no video or design. */
  createEmbedUrl(url: URL): string | undefined;
}

type Query = Record<string, string | number | null | undefined>;

/** Omits the parameters that are empty or 0. */
function appendQuery(baseUrl: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${encodeURIComponent(name)}=${encodeURIComponent(value)}` : [],
  );
  return `${baseUrl}?${pairs.join('&')}`;
}

function matchPath({pathname}: URL, pattern: RegExp): string | undefined {
  return pattern.exec(pathname)?.[1];
}

/** Returns the query parameter `name` if it is safe as a path segment. */
function getIdParameter({searchParams}: URL, name: string): string | undefined {
  return searchParams.get(name)?.match(/^[\w=-]+/)?.[0];
}

/** Reads `90`, `90.5`, `90s` or `1h2m3s` from the query or the fragment. */
function getStartSeconds({searchParams, hash}: URL): number {
  const time =
    searchParams.get('t') ??
    searchParams.get('start') ??
    /^#t=(.*)/.exec(hash)?.[1] ??
    '';
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^(?:(\d{1,3})h)?(?:(\d{1,4})m)?(\d{1,6})?/.exec(time) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function createYouTubeUrl(url: URL): string | undefined {
  const list = getIdParameter(url, 'list');
  const videoId =
    getIdParameter(url, 'v') ??
    matchPath(
      url,
      url.hostname.endsWith('youtu.be')
        ? /^\/([\w-]{11})/
        : /^\/(?:shorts|live|embed|v)\/([\w-]{11})/,
    ) ??
    (list && 'videoseries');
  return (
    videoId &&
    appendQuery(`https://www.youtube-nocookie.com/embed/${videoId}`, {
      autoplay: 1,
      playsinline: 1,
      // A video's own `list` is often private, such as Watch later, and would stop the player.
      list: videoId === 'videoseries' ? list : undefined,
      start: getStartSeconds(url),
    })
  );
}

function createVimeoUrl(url: URL): string | undefined {
  const [, videoId, unlistedHash = getIdParameter(url, 'h')] =
    /(?:^|\/videos?|^\/channels\/[^/]+)\/(\d+)(?:\/([\da-f]{8,}))?(?:\/|$)/.exec(
      url.pathname,
    ) ?? [];
  const startSeconds = getStartSeconds(url);
  return (
    videoId &&
    appendQuery(`https://player.vimeo.com/video/${videoId}`, {
      h: unlistedHash,
      autoplay: 1,
      dnt: 1,
    }) + (startSeconds ? `#t=${startSeconds}s` : '')
  );
}

function createBilibiliUrl(url: URL): string | undefined {
  const bvid = matchPath(url, /\/(BV\w{10})/) ?? getIdParameter(url, 'bvid');
  const aid = matchPath(url, /\/av(\d+)\b/) ?? getIdParameter(url, 'aid');
  return (
    (bvid ?? aid) &&
    appendQuery('https://player.bilibili.com/player.html', {
      bvid,
      aid,
      autoplay: 1,
      p: getIdParameter(url, 'p'),
      t: getStartSeconds(url),
    })
  );
}

function createTencentUrl(url: URL): string | undefined {
  const vid =
    getIdParameter(url, 'vid') ?? matchPath(url, /\/([a-z\d]{11})\.html$/i);
  return (
    vid &&
    appendQuery('https://v.qq.com/txp/iframe/player.html', {
      vid,
      autoplay: 'true',
    })
  );
}

function createYoukuUrl(url: URL): string | undefined {
  const videoId =
    matchPath(url, /\/(?:id_|embed\/|sid\/)([\w=]+)/) ??
    getIdParameter(url, 'vid');
  return videoId && `https://player.youku.com/embed/${videoId}`;
}

function createLoomUrl(url: URL): string | undefined {
  const videoId = matchPath(url, /^\/(?:share|embed)\/(?:.*-)?([\da-f]{32})/);
  return (
    videoId &&
    appendQuery(`https://www.loom.com/embed/${videoId}`, {
      autoplay: 1,
      t: getStartSeconds(url),
    })
  );
}

function createFigmaUrl({pathname, searchParams}: URL): string | undefined {
  const path = pathname.replace(/^\/file\//, '/design/');
  return /^\/(proto|design|board|slides|deck)\/\w+/.test(path)
    ? appendQuery(`https://embed.figma.com${path}`, {
        ...Object.fromEntries(searchParams),
        // Figma's `t` is a tracking token.
        t: undefined,
        'embed-host': 'inkleaf',
      })
    : undefined;
}

// prettier-ignore
export const EMBED_PROVIDERS: readonly EmbedProvider[] = [
  {siteName: 'YouTube', domains: ['youtube.com', 'youtube-nocookie.com', 'youtu.be'], createEmbedUrl: createYouTubeUrl},
  {siteName: 'Vimeo', domains: ['vimeo.com'], createEmbedUrl: createVimeoUrl},
  {siteName: 'Bilibili', domains: ['bilibili.com', 'b23.tv'], createEmbedUrl: createBilibiliUrl},
  {siteName: 'Tencent Video', domains: ['v.qq.com'], createEmbedUrl: createTencentUrl},
  {siteName: 'Youku', domains: ['youku.com'], createEmbedUrl: createYoukuUrl},
  {siteName: 'Loom', domains: ['loom.com'], createEmbedUrl: createLoomUrl},
  {siteName: 'Figma', domains: ['figma.com'], createEmbedUrl: createFigmaUrl},
];
