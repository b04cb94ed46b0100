import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {createThemedStyles} from '../../../core/theme';
import {radii, spacing} from '../../../utils/metrics';

interface IconCircleProps {
  icon: IconName;
}

/** Takes the avatar's position in a row that is not about one account. */
export function IconCircle({icon}: IconCircleProps) {
  return (
    <View style={useStyles().circle}>
      <Icon name={icon} size={20} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  circle: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
