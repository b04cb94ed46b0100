import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {spacing} from '../../utils/metrics';
import {useBlockExcerpt} from './useBlockExcerpt';

export function AnchorQuote({blockId}: {blockId: string}) {
  const excerpt =
    useBlockExcerpt(blockId) ?? 'This part of the note was deleted';
  return (
    <View style={useStyles().quote}>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {excerpt || 'A block without text'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  quote: {
    paddingStart: spacing.sm,
    borderStartWidth: 3,
    borderColor: colors.timeline,
  },
}));
