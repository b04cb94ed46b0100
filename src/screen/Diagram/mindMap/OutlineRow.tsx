import {memo, type Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, useTheme} from '../../../core/theme';
import {typography, type TextVariant} from '../../../utils/fonts';
import {radii, sizes, spacing} from '../../../utils/metrics';
import {getLabelInputProps} from '../labelInput';
import {getOutlineBindings} from './mindMapKeys';
import type {TopicActions} from './useMindMap';

interface OutlineRowProps {
  topicId: string;
  label: string;
  depth: number;
  color: string;
  hasChildren: boolean;
  isCollapsed: boolean;
  isSelected: boolean;
  /** One row of the outline is in the tab order. */
  isTabStop: boolean;
  isReadOnly: boolean;
  actions: TopicActions;
  inputRef: Ref<TextInput> | undefined;
}

const INDENT_WIDTH = 18;
const MAX_INDENT_LEVEL = 9;
const TEXT_VARIANTS: readonly TextVariant[] = ['heading', 'label'];

function TopicMarker({
  topicId,
  label,
  color,
  hasChildren,
  isCollapsed,
  actions,
}: Omit<OutlineRowProps, 'inputRef'>) {
  const styles = useStyles();
  const {colors} = useTheme();
  const icon = (
    <Svg width={20} height={20} viewBox="-10 -10 20 20">
      <Circle
        r={hasChildren ? 9 : 3.5}
        fill={color}
        fillOpacity={hasChildren && !isCollapsed ? 0.16 : 1}
      />
      {hasChildren && (
        <Path
          d={
            isCollapsed ? 'M-1.5 -3.5L2 0L-1.5 3.5' : 'M-3.5 -1.5L0 2L3.5 -1.5'
          }
          fill="none"
          stroke={isCollapsed ? colors.card : color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
  return hasChildren ? (
    <Touchable
      label={`${isCollapsed ? 'Expand' : 'Collapse'} ${label}`}
      aria-expanded={!isCollapsed}
      tabIndex={-1}
      onPress={() => actions.runCommand('toggleCollapsed', topicId)}
      style={styles.marker}>
      {icon}
    </Touchable>
  ) : (
    <View style={styles.marker}>{icon}</View>
  );
}

export const OutlineRow = memo(function OutlineRow({
  inputRef,
  ...props
}: OutlineRowProps) {
  const {
    topicId,
    label,
    depth,
    hasChildren,
    isSelected,
    isTabStop,
    isReadOnly,
    actions,
  } = props;
  const styles = useStyles();
  const {colors, colorScheme} = useTheme();
  const isRoot = depth === 0;
  const bindings = getOutlineBindings(
    actions,
    topicId,
    label === '' && !hasChildren && !isRoot,
  );
  const variant = TEXT_VARIANTS[depth] ?? 'body';
  const paddingStart = isRoot
    ? spacing.md
    : Math.min(depth - 1, MAX_INDENT_LEVEL) * INDENT_WIDTH;
  return (
    <View
      role="listitem"
      style={[styles.row, isSelected && styles.selected, {paddingStart}]}>
      {!isRoot && <TopicMarker {...props} />}
      <View style={styles.field}>
        {/* A textarea does not grow with its text; this invisible copy gives it its height. */}
        <Text
          aria-hidden
          variant={variant}
          style={[styles.text, styles.sizer]}>{`${label}\u200b`}</Text>
        <TextInput
          {...getLabelInputProps(
            label,
            text => actions.setLabel(topicId, text),
            isSelected
              ? bindings
              : {
                  ...bindings,
                  Tab: undefined,
                  'Shift+Tab': undefined,
                  Escape: actions.closeEditor,
                },
            text => actions.pasteOutline(topicId, text),
          )}
          ref={inputRef}
          aria-label={isRoot ? 'Central topic' : `Topic, level ${depth}`}
          placeholder={isRoot ? 'Central topic' : 'Topic'}
          placeholderTextColor={colors.textSecondary}
          readOnly={isReadOnly}
          tabIndex={isTabStop ? 0 : -1}
          scrollEnabled={false}
          enterKeyHint="next"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          onFocus={() => actions.selectTopic(topicId)}
          style={[
            StyleSheet.absoluteFill,
            typography[variant],
            styles.text,
            styles.input,
          ]}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', borderRadius: sizes.touchTarget / 2},
  selected: {backgroundColor: colors.tint},
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  field: {flex: 1},
  text: {
    paddingTop: 11,
    paddingBottom: 12,
    paddingStart: 0,
    paddingEnd: spacing.md,
  },
  sizer: {opacity: 0},
  // The row's tint shows focus.
  input: {
    overflow: 'hidden',
    color: colors.text,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
