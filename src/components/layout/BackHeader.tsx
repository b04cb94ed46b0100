import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../utils/metrics';
import {IconButton, IconColorContext} from '../IconButton';
import {Text} from '../Text';
import {HeaderBar} from './HeaderBar';

interface BackHeaderProps {
  title: string;
  actions?: ReactNode;
  /** The width of the content that the desktop row aligns with. */
  maxWidth?: number;
  onBack?(): void;
}

/** Back, a title and actions: the dark bar, or on desktop a row on the gradient below the window's header. */
export function BackHeader({
  title,
  actions,
  maxWidth,
  onBack,
}: BackHeaderProps) {
  const {goBack} = useAppNavigation();
  const {isDesktop} = useLayout();
  useAndroidBack(() => onBack?.(), onBack !== undefined);
  const content = (
    <>
      <IconButton
        icon="arrow-left"
        label="Back"
        onPress={() => (onBack ?? goBack)()}
      />
      <Text
        role="heading"
        variant="heading"
        color="onHeader"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions}
    </>
  );
  return isDesktop ? (
    <View style={[styles.desktopRow, {maxWidth}]}>
      <IconColorContext value="onHeader">{content}</IconColorContext>
    </View>
  ) : (
    <HeaderBar>{content}</HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1, marginHorizontal: spacing.xs},
  desktopRow: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
});
