import {Text as NativeText} from 'react-native';
import {Text, type TextProps} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import type {TextPart} from './diffWords';

interface DiffTextProps extends TextProps {
  parts: readonly TextPart[];
}

/** Shows a change by its decoration as well as by its colour. */
export function DiffText({parts, ...textProps}: DiffTextProps) {
  const styles = useStyles();
  const spokenText = parts
    .map(({type, text}) =>
      type === 'unchanged' ? text : ` (${type}: ${text}) `,
    )
    .join('');
  return (
    <Text selectable role="group" aria-label={spokenText} {...textProps}>
      {parts.map(({type, text}, index) =>
        type === 'unchanged' ? (
          text
        ) : (
          <NativeText key={index} style={styles[type]}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  added: {
    backgroundColor: `${colors.progress}38`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.success,
  },
  removed: {
    color: colors.destructive,
    backgroundColor: colors.destructiveTint,
    textDecorationLine: 'line-through',
  },
}));
