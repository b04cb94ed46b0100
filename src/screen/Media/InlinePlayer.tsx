import type {Block} from '@inkleaf/model/blocks';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {createThemedStyles} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';
import {OpenLinkButton} from '../LinkEmbed/OpenLinkButton';
import {BlockPlayer} from './BlockPlayer';

/** Plays a block that is not in the editor, such as one of an earlier version, once it is pressed. */
export default function InlinePlayer({block}: {block: Block}) {
  const styles = useStyles();
  const source = block.fields.url ?? block.fields.attachmentId;
  const [openSource, setOpenSource] = useState<unknown>(null);
  const isOpen = openSource === source;
  return (
    <View style={styles.card}>
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={isOpen ? 'Close player' : 'Play'}
          icon={isOpen ? 'close' : 'play-circle'}
          onPress={() => setOpenSource(isOpen ? null : source)}
        />
        <OpenLinkButton block={block} />
      </View>
      {isOpen && <BlockPlayer block={block} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
}));
