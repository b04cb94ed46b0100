import {expect, it} from 'vitest';
import {parseEmbedLink} from './parseEmbedLink';

const YOUTUBE =
  'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ?autoplay=1&playsinline=1';
const VIMEO = 'https://player.vimeo.com/video/76979871';
const BILIBILI =
  'https://player.bilibili.com/player.html?bvid=BV1GJ411x7h7&autoplay=1';
const TENCENT =
  'https://v.qq.com/txp/iframe/player.html?vid=x0036x5qqsr&autoplay=true';
const YOUKU = 'https://player.youku.com/embed/XNTk2MjQ4NjY0MA==';
const LOOM_ID = '0281766fa2d04bb788eaf19e65135184';

// prettier-ignore
it.each([
  ['https://www.youtube.com/watch?v=aqz-KE-bpKQ&list=WL&index=2', YOUTUBE],
  [' HTTPS://M.YOUTUBE.COM/watch?app=desktop&v=aqz-KE-bpKQ&t=1h2m3s\n', `${YOUTUBE}&start=3723`],
  ['youtu.be/aqz-KE-bpKQ?si=Zx81&t=90', `${YOUTUBE}&start=90`],
  ['https://www.youtube.com/watch?v=aqz-KE-bpKQ#t=2m', `${YOUTUBE}&start=120`],
  ['https://youtube.com/shorts/aqz-KE-bpKQ?feature=share', YOUTUBE],
  ['https://www.youtube.com/live/aqz-KE-bpKQ?t=never', YOUTUBE],
  ['Watch "Big Buck Bunny" (https://youtu.be/aqz-KE-bpKQ).', YOUTUBE],
  ['<iframe width="560" src="https://www.youtube.com/embed/aqz-KE-bpKQ?si=a&amp;start=30"></iframe>', `${YOUTUBE}&start=30`],
  ['https://www.youtube.com/playlist?list=PL1a', 'https://www.youtube-nocookie.com/embed/videoseries?autoplay=1&playsinline=1&list=PL1a'],
  ['https://vimeo.com/76979871?share=copy#t=62.4', `${VIMEO}?autoplay=1&dnt=1#t=62s`],
  ['https://vimeo.com/76979871/8272103f6e', `${VIMEO}?h=8272103f6e&autoplay=1&dnt=1`],
  ['https://player.vimeo.com/video/76979871?h=8272103f6e', `${VIMEO}?h=8272103f6e&autoplay=1&dnt=1`],
  ['https://vimeo.com/channels/staffpicks/76979871', `${VIMEO}?autoplay=1&dnt=1`],
  ['https://vimeo.com/showcase/123/video/76979871', `${VIMEO}?autoplay=1&dnt=1`],
  ['【官方 MV】 https://www.bilibili.com/video/BV1GJ411x7h7/?share_source=copy_web&p=2&t=41.7', `${BILIBILI}&p=2&t=41`],
  ['https://m.bilibili.com/video/BV1GJ411x7h7', BILIBILI],
  ['https://b23.tv/BV1GJ411x7h7', BILIBILI],
  ['<iframe src="//player.bilibili.com/player.html?bvid=BV1GJ411x7h7"></iframe>', BILIBILI],
  ['https://www.bilibili.com/video/av170001', 'https://player.bilibili.com/player.html?aid=170001&autoplay=1'],
  ['https://v.qq.com/x/page/x0036x5qqsr.html', TENCENT],
  ['快来看：https://v.qq.com/x/cover/mzc00200mp8vo9b/x0036x5qqsr.html，来自腾讯视频', TENCENT],
  ['https://m.v.qq.com/x/m/play?cid=mzc00200mp8vo9b&vid=x0036x5qqsr', TENCENT],
  ['https://v.youku.com/v_show/id_XNTk2MjQ4NjY0MA==.html?spm=a2h', YOUKU],
  ['https://m.youku.com/alipay_video/id_XNTk2MjQ4NjY0MA==.html', YOUKU],
  ['https://v.youku.com/video?vid=XNTk2MjQ4NjY0MA%3D%3D', YOUKU],
  [`https://www.loom.com/share/${LOOM_ID}?t=20&sid=1`, `https://www.loom.com/embed/${LOOM_ID}?autoplay=1&t=20`],
  [`https://www.loom.com/share/Weekly-demo-${LOOM_ID}`, `https://www.loom.com/embed/${LOOM_ID}?autoplay=1`],
  ['https://www.figma.com/proto/Ab12/Shop?node-id=1%3A2&t=xyz', 'https://embed.figma.com/proto/Ab12/Shop?node-id=1%3A2&embed-host=inkleaf'],
  ['https://www.figma.com/file/Ab12/intro.mp4', 'https://embed.figma.com/design/Ab12/intro.mp4?embed-host=inkleaf'],
])('converts %j to its embed URL', (text, embedUrl) => {
  const link = parseEmbedLink(text);
  expect(link).toMatchObject({embedUrl, kind: 'page'});
  expect(parseEmbedLink(link.url)).toEqual(link);
});

it.each([
  ['https://cdn.example.com/Talk.MP4?token=1#t=5', 'video', 'cdn.example.com'],
  ['http://www.example.com/episode.mp3', 'audio', 'example.com'],
  ['https://example.com/view?file=a.mp4', 'page', 'example.com'],
  ['https://notyoutube.com/watch?v=aqz-KE-bpKQ', 'page', 'notyoutube.com'],
  ['https://youtube.com@a.test/watch?v=aqz-KE-bpKQ', 'page', 'a.test'],
  ['https://www.youtube.com/watch?v=../../redirect', 'page', 'YouTube'],
  ['https://vimeo.com/showcase/123', 'page', 'Vimeo'],
  ['https://b23.tv/av1Xk9z', 'page', 'Bilibili'],
])('embeds %s unchanged', (url, kind, siteName) => {
  expect(parseEmbedLink(url)).toEqual({url, embedUrl: url, kind, siteName});
});

it.each([
  '',
  'not a link',
  'holiday.mp4',
  'https://',
  'https://[invalid',
  'ftp://example.com/a.mp4',
  'file:///home/a.mp4',
  'javascript:open("https://example.com")',
  'blob:https://example.com/1',
  '<iframe src="javascript:alert(1)"></iframe>',
  'https://a.test/1 https://a.test/2',
])('rejects %j', text => {
  expect(parseEmbedLink(text)).toBeUndefined();
});
