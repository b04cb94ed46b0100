import {renderFrameHtml} from '@inkleaf/model/embedLinks/framePolicy';
import {WebView} from 'react-native-webview';
import {openExternalUrl} from '../../../components/openExternalUrl';
import type {EmbedViewProps} from '../../mediaPorts';

/** YouTube requires an app to identify itself with its application id as the referrer. */
const BASE_URL = 'https://app.inkleaf/';

const DOCUMENT_HEAD = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>iframe { position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0; }</style>`;

// The WebView hands a URL outside this list to the system, which would let a page open `inkleaf://`.
const ALL_ORIGINS = ['*'];

function isWebRequest({url}: {url: string}): boolean {
  return /^(https?|about|blob):/i.test(url);
}

function openInBrowser(url: string) {
  if (/^https?:/i.test(url)) {
    openExternalUrl(url);
  }
}

/**
 * Has no `onMessage`, so the page gets no bridge. The page is framed because on Android the library
 * grants a top-level page the app's camera and microphone permissions without a prompt.
 */
export function EmbedView({url, title}: EmbedViewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{
        html: DOCUMENT_HEAD + renderFrameHtml({src: url, title}),
        baseUrl: BASE_URL,
      }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isWebRequest}
      onOpenWindow={({nativeEvent}) => openInBrowser(nativeEvent.targetUrl)}
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      nestedScrollEnabled
      startInLoadingState
    />
  );
}
