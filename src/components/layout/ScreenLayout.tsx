import {useState, type ReactNode} from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLayout} from '../../hooks/useLayout';
import {usePlatform} from '../../hooks/usePlatform';
import {fixedColors} from '../../utils/colors';
import {sizes, spacing} from '../../utils/metrics';
import {Card} from '../Card';
import {showErrorToast} from '../overlay/toast';
import {ToastSpacer} from '../overlay/ToastSpacer';
import {Skeleton} from '../Skeleton';
import {BackHeader} from './BackHeader';
import {FocusAnchor} from './FocusAnchor';
import {GradientBackground} from './GradientBackground';
import {MainHeader} from './MainHeader';

interface ScreenLayoutProps {
  /** With a title the header has Back, the title and `actions`; without, the wordmark and space switcher. */
  title?: string;
  actions?: ReactNode;
  onBack?(): void;
  /** Replaces the header, usually with a `HeaderBar`. Not shown on desktop. */
  header?: ReactNode;
  /** When false the content fills the screen, and pads its own list by `useBottomInset()`. */
  isScrollable?: boolean;
  /** Defaults to a reading width when scrollable, and to the full width otherwise. */
  maxWidth?: number;
  isLoading?: boolean;
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every signed-in screen. Children, usually cards, are spaced by the gutter. */
export function ScreenLayout({
  title,
  actions,
  onBack,
  header = <MainHeader />,
  isScrollable = true,
  maxWidth = isScrollable ? sizes.content : undefined,
  isLoading,
  onRefresh,
  contentStyle,
  children,
}: ScreenLayoutProps) {
  const {KeyboardAvoidingView} = usePlatform();
  const {isDesktop} = useLayout();
  const {left, right} = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.gutter;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.().catch(showErrorToast);
    setIsRefreshing(false);
  }

  const content = isLoading ? (
    <Card>
      <Skeleton />
    </Card>
  ) : (
    children
  );
  return (
    <GradientBackground>
      {Platform.OS === 'web' && <FocusAnchor />}
      {title === undefined ? (
        !isDesktop && header
      ) : (
        <BackHeader
          title={title}
          actions={actions}
          maxWidth={maxWidth}
          onBack={onBack}
        />
      )}
      <KeyboardAvoidingView
        style={[styles.fill, {marginLeft: left, marginRight: right}]}>
        {isScrollable ? (
          <ScrollView
            role="main"
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={refreshContent}
                  tintColor={fixedColors.onHeader}
                />
              )
            }
            contentContainerStyle={[
              styles.content,
              {maxWidth, paddingBottom},
              contentStyle,
            ]}>
            {content}
            <ToastSpacer padding={paddingBottom} />
          </ScrollView>
        ) : (
          <View
            role="main"
            style={[styles.fill, styles.content, {maxWidth}, contentStyle]}>
            {content}
          </View>
        )}
      </KeyboardAvoidingView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
});
