import {truncateText} from '@inkleaf/model/names';
import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {showErrorToast} from '../../../components/overlay/toast';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../core/theme';
import {useCopyText} from '../../../hooks/useCopyText';
import {radii, spacing} from '../../../utils/metrics';

interface UnsentTextCardProps extends PropsWithChildren {
  title: string;
  caption: string;
  text: string;
  onDiscard(): unknown;
}

/** Laying out megabytes of text would freeze the screen. */
const MAX_SHOWN_TEXT_LENGTH = 20_000;

/** Text that exists only on this device. `children` are buttons after Copy. */
export function UnsentTextCard({
  title,
  caption,
  text,
  onDiscard,
  children,
}: UnsentTextCardProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  const shownText = truncateText(text, MAX_SHOWN_TEXT_LENGTH);

  async function discardText() {
    const isConfirmed = await confirmAction({
      title: 'Discard this text?',
      message: 'It isn’t saved anywhere else.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
    }
  }

  return (
    <Card
      title={title}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Discard"
          color="destructive"
          onPress={() => discardText().catch(showErrorToast)}
        />
      }>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.textBox}>
        <Text selectable style={styles.text}>
          {shownText}
        </Text>
      </ScrollView>
      {shownText !== text && (
        <Text variant="caption" color="textSecondary">
          This is only the start. Copy takes it all.
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Copy"
          onPress={() => copyText(text, 'Text copied')}
        />
        {children}
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  textBox: {
    maxHeight: 200,
    marginVertical: spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  text: {padding: spacing.md},
}));
