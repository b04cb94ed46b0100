import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useTheme} from '../../core/theme';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useTransport} from '../../hooks/useTransport';
import {createSignedUrl} from '../../services/media.api';
import {getErrorMessage} from '../../utils/errorMessages';
import {useContentQuery} from '../Attachment/useContentQuery';
import {useFileExport} from '../Attachment/viewer/useFileActions';
import {MediaPlayer} from './MediaPlayer';
import {PlayerMessage} from './PlayerMessage';

interface AttachmentPlayerProps {
  attachment: DeviceAttachment;
  /** The viewer starts paused, and has its own "Open in…". */
  isInViewer?: boolean;
}

/** Returns the local file's URI when it is queued, cached or encrypted, and otherwise a signed URL to stream. */
function usePlaybackUri(attachment: DeviceAttachment) {
  const transport = useTransport();
  const serverUrl = useServerUrl();
  return useContentQuery(attachment, 'playback', async content =>
    attachment.upload ||
    attachment.cipher ||
    (await content.isDownloaded(attachment))
      ? (await content.loadFile(attachment)).uri
      : serverUrl + (await createSignedUrl(transport, attachment)).url,
  );
}

export function AttachmentPlayer({
  attachment,
  isInViewer,
}: AttachmentPlayerProps) {
  const {colors} = useTheme();
  const {data: uri, error, refetch} = usePlaybackUri(attachment);
  const {openExternally, downloadProgress} = useFileExport(attachment);
  if (error) {
    return <PlayerMessage message={getErrorMessage(error)} onRetry={refetch} />;
  }
  if (!uri) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <MediaPlayer
      isAudio={attachment.kind === 'audio'}
      uri={uri}
      shouldAutoplay={!isInViewer}
      renderError={retryPlayback => (
        <PlayerMessage
          message={
            uri.startsWith('http')
              ? 'This device can’t play this format, or the connection was lost.'
              : 'This device can’t play this format. Open it in another app.'
          }
          // A signed URL expires, so a retry requests a new one.
          onRetry={() => refetch().then(retryPlayback)}
          action={
            !isInViewer && (
              <Button
                label="Open in…"
                icon="open-in-new"
                isPending={downloadProgress !== undefined}
                onPress={openExternally}
              />
            )
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, height: 64}});
