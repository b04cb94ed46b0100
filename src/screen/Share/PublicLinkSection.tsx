import type {NoteSummary} from '@inkleaf/model/entities';
import {getPublicPagePath} from '@inkleaf/model/teamProtocol';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {useNotePermission} from '../../components/notes/noteAccess';
import {openExternalUrl} from '../../components/openExternalUrl';
import {showErrorToast} from '../../components/overlay/toast';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useCopyText} from '../../hooks/useCopyText';
import {useServerUrl} from '../../hooks/useServerUrl';
import {setPublicLink} from '../../services/sharing.api';
import {radii, spacing} from '../../utils/metrics';
import {useAccessMutation} from './useAccessMutation';

interface PublicLinkSectionProps {
  note: NoteSummary;
}

function getDescription({encrypted, publicLink}: NoteSummary): string {
  if (encrypted) {
    return 'An encrypted note can’t have a public link.';
  }
  return publicLink
    ? 'Anyone with the link can read the note and its files. Switching off ends this link for good.'
    : 'Let anyone with the link read the note, without its comments or history.';
}

function LinkRow({publicLink}: {publicLink: string}) {
  const styles = useStyles();
  const copyText = useCopyText();
  const url = useServerUrl() + getPublicPagePath(publicLink);

  return (
    <View style={styles.linkRow}>
      <Text
        selectable
        variant="small"
        color="textSecondary"
        numberOfLines={1}
        style={styles.url}>
        {url}
      </Text>
      <IconButton
        icon="open-in-new"
        label="Open public page"
        size={20}
        onPress={() => openExternalUrl(url)}
      />
      <Button label="Copy link" onPress={() => copyText(url, 'Link copied')} />
    </View>
  );
}

export function PublicLinkSection({note}: PublicLinkSectionProps) {
  const canPublish = useNotePermission(note, 'publish');
  const {mutateAsync, isPending, variables} = useAccessMutation(
    setPublicLink,
    note.publicLink === null ? note.id : undefined,
  );
  const publicLink = note.encrypted ? null : note.publicLink;
  return (
    <View>
      <SwitchRow
        label="Public read link"
        description={getDescription(note)}
        value={isPending ? variables.isEnabled : publicLink !== null}
        disabled={!canPublish || note.encrypted}
        onChange={isEnabled =>
          !isPending &&
          mutateAsync({noteId: note.id, isEnabled}).catch(showErrorToast)
        }
      />
      {publicLink !== null && <LinkRow publicLink={publicLink} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  url: {flex: 1},
}));
