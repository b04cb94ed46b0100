import type {Block} from '@inkleaf/model/blocks';
import {getEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {useState} from 'react';
import {usePlatform} from '../../hooks/usePlatform';
import {MediaPlayer} from '../Media/MediaPlayer';
import {PlayerMessage} from '../Media/PlayerMessage';
import {PlayerViewport} from '../Media/PlayerViewport';

export function LinkPlayer({block}: {block: Block}) {
  const {media, network} = usePlatform();
  // Read once, so that a brief disconnection does not unload a page that is playing.
  const [wasOnline, setWasOnline] = useState(() => network.isOnline());
  const link = getEmbedLink(block);
  if (!link) {
    return <PlayerMessage message="This link isn’t valid." />;
  }
  if (!wasOnline) {
    return (
      <PlayerMessage
        message={`You’re offline. Connect to load this from ${link.siteName}.`}
        onRetry={() => setWasOnline(network.isOnline())}
      />
    );
  }
  return link.kind === 'page' ? (
    <PlayerViewport>
      <media.EmbedView url={link.embedUrl} title={link.siteName} />
    </PlayerViewport>
  ) : (
    <MediaPlayer
      isAudio={link.kind === 'audio'}
      uri={link.embedUrl}
      shouldAutoplay
      renderError={retryPlayback => (
        <PlayerMessage
          message="This link doesn’t play here. “Open link” shows it in your browser."
          onRetry={retryPlayback}
        />
      )}
    />
  );
}
