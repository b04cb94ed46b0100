import type {OffsetRange} from '@inkleaf/model/search/foldText';
import {Fragment} from 'react';
import {Text as NativeText} from 'react-native';
import {Text, type TextProps} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';

interface HighlightedTextProps extends TextProps {
  text: string;
  ranges: readonly OffsetRange[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {ranges.map(({start, end}, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end, start)}
          <NativeText testID="highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </Text>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  highlight: {
    borderRadius: 3,
    color: colors.text,
    fontWeight: '600',
    backgroundColor: colors.highlight,
  },
}));
