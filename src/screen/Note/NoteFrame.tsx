import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {HeaderBar} from '../../components/layout/HeaderBar';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../utils/metrics';
import {useNoteRoute} from './noteRoute';

interface NoteFrameProps
  extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  toolbar?: ReactNode;
  status?: ReactNode;
  actions?: ReactNode;
  /** Back waits for this. */
  onBeforeClose?(): Promise<void>;
}

/** Equals the editor's own side padding, so that the title aligns with the body. */
export const NOTE_PADDING = 20;

/** A note's card and header. The header is the dark bar wherever the note fills the window. */
export function NoteFrame({
  toolbar,
  status,
  actions,
  onBeforeClose,
  onLayout,
  children,
}: NoteFrameProps) {
  const {isStandalone, closeNote} = useNoteRoute();
  const {isDesktop} = useLayout();
  const {left, right} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isFullWindow = isStandalone && !isDesktop;

  async function goBack() {
    await onBeforeClose?.();
    closeNote();
  }

  const header = (
    <>
      {isStandalone && (
        <IconButton icon="arrow-left" label="Back" onPress={goBack} />
      )}
      {toolbar || status}
      <View style={styles.fill} />
      {toolbar ? status : null}
      {actions}
    </>
  );
  return (
    <View role="region" aria-label="Open note" style={styles.fill}>
      {isFullWindow && <HeaderBar>{header}</HeaderBar>}
      <Card
        onLayout={onLayout}
        style={[
          styles.card,
          isFullWindow && [
            styles.fullWindowCard,
            {paddingBottom: bottom, paddingLeft: left, paddingRight: right},
          ],
        ]}>
        {!isFullWindow && <View style={styles.cardHeader}>{header}</View>}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {flex: 1, overflow: 'hidden', padding: 0},
  fullWindowCard: {
    marginTop: 6,
    paddingTop: 6,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  cardHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
});
