import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../utils/metrics';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {useRestoreFocus} from './useRestoreFocus';

/** The props of `Dialog` and `Sheet`, which are shown for as long as they are mounted. */
export interface OverlayProps {
  title: string;
  onClose(): void;
  /** Set it to false when the content is a list that scrolls itself; it then gets a fixed height. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function OverlayContent({
  title,
  onClose,
  isScrollable = true,
  footer,
  children,
}: OverlayProps) {
  useRestoreFocus();
  return (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          size={22}
          onPress={() => onClose()}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
      {footer ? <View style={styles.body}>{footer}</View> : null}
    </>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: PADDING,
    paddingEnd: spacing.gutter,
  },
  // Browsers draw the lines beyond `numberOfLines` into a text's padding.
  title: {flex: 1, minWidth: 0, marginVertical: spacing.sm},
  scrollView: {flexGrow: 0},
  body: {
    paddingHorizontal: PADDING,
    paddingTop: spacing.xs,
    paddingBottom: PADDING,
  },
  fixedBody: {height: 520, flexShrink: 1},
});
