import type {PropsWithChildren, ReactNode} from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle} from 'react-native-svg';
import {ToastSpacer} from '../../components/overlay/ToastSpacer';
import {Text} from '../../components/Text';
import {createThemedStyles, useTheme} from '../../core/theme';
import {usePlatform} from '../../hooks/usePlatform';
import {spacing} from '../../utils/metrics';
import {AuthArtwork} from './AuthArtwork';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  /** Shown below the card. */
  footer?: ReactNode;
}

const SIDE_BY_SIDE_MIN_WIDTH = 900;
const LEAF_RADIUS = 50;
/** The height that the tallest form and the margins take from the artwork on a phone. */
const FORM_HEIGHT = 580;

function BackgroundCurves() {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const unit = Math.max(width, height);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Circle
          cx={-0.07 * unit}
          cy={0.55 * height}
          r={0.29 * unit}
          fill={colors.authCurve}
        />
        <Circle
          cx={width + 0.05 * unit}
          cy={0.045 * height}
          r={0.37 * unit}
          fill={colors.authHighlight}
        />
      </Svg>
    </View>
  );
}

/** The artwork and the leaf-shaped form card: stacked on phones, side by side on wide screens. */
export function AuthLayout({title, footer, children}: AuthLayoutProps) {
  const styles = useStyles();
  const {colorScheme} = useTheme();
  const {KeyboardAvoidingView} = usePlatform();
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH;
  const stackedArtworkSize = Math.min(
    200,
    Math.max(130, height - top - bottom - FORM_HEIGHT),
  );
  return (
    <View style={styles.page}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <BackgroundCurves />
      <KeyboardAvoidingView style={styles.fill}>
        <ScrollView
          role="main"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isSideBySide && styles.sideBySide,
            {paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.xl},
          ]}>
          <AuthArtwork size={isSideBySide ? 320 : stackedArtworkSize} />
          <View style={styles.column}>
            <View style={styles.card}>
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {children}
            </View>
            {footer}
            <ToastSpacer padding={bottom + spacing.xl} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.authPage},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    paddingHorizontal: spacing.xl,
  },
  sideBySide: {flexDirection: 'row', gap: 96},
  column: {width: '100%', maxWidth: 400, gap: spacing.sm},
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: 28,
    paddingBottom: spacing.md,
    borderTopLeftRadius: LEAF_RADIUS,
    borderTopRightRadius: LEAF_RADIUS,
    borderBottomLeftRadius: LEAF_RADIUS,
    backgroundColor: colors.card,
  },
}));
