import {getClipStatus, getSiteName} from '@inkleaf/model/clips';
import {isSafeLink} from '@inkleaf/model/links';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {openExternalUrl} from '../../components/openExternalUrl';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useIsOffline} from '../../hooks/useSyncStatus';
import {spacing} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import {useSessionValue} from '../Note/useSessionValue';
import {retryClip} from './clipMutations';

const OFFLINE_MESSAGE = 'The page will be fetched when you reconnect.';

function ClipBanner({url}: {url: string}) {
  const {note, session, isReadOnly} = useNote();
  const client = useSyncClient();
  const isOffline = useIsOffline();
  const status = useSessionValue(session, 'view', () =>
    getClipStatus(session.getView().blocks),
  );
  const siteName = getSiteName(url);

  async function retryFetch() {
    await retryClip(client, note.id);
    if (isOffline) {
      showToast({message: OFFLINE_MESSAGE});
    }
  }

  if (status === 'failed' && !isReadOnly) {
    return (
      <Banner
        tone="warning"
        message={`Only the link to ${siteName} was saved.`}
        action={{
          label: 'Retry',
          onPress: () => retryFetch().catch(showErrorToast),
        }}
        style={styles.banner}
      />
    );
  }
  const pendingMessage = isOffline
    ? OFFLINE_MESSAGE
    : `Clipping from ${siteName}…`;
  return (
    <Banner
      tone="neutral"
      icon={status === 'pending' ? 'cloud-download-outline' : 'web'}
      message={
        status === 'pending' ? pendingMessage : `Clipped from ${siteName}`
      }
      action={{
        label: 'Open',
        onPress: () => openExternalUrl(url),
      }}
      style={styles.banner}
    />
  );
}

export function SourceBanner() {
  const {sourceUrl, encrypted} = useNote().note;
  // The server cannot add a page to an encrypted note.
  return sourceUrl && isSafeLink(sourceUrl) && !encrypted ? (
    <ClipBanner url={sourceUrl} />
  ) : null;
}

const styles = StyleSheet.create({banner: {marginVertical: spacing.xs}});
