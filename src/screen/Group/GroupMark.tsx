import type {ThemeName} from '@inkleaf/model/entities';
import {Icon} from '../../components/Icon';
import {LeafMark} from '../../components/LeafMark';
import {ThemeProvider} from '../../core/theme';

interface GroupMarkProps {
  theme: ThemeName;
  size?: number;
}

export function GroupMark({theme, size = 40}: GroupMarkProps) {
  return (
    <ThemeProvider themeName={theme}>
      <LeafMark size={size} color="primary">
        <Icon
          name="account-group-outline"
          size={size * 0.55}
          color="onPrimary"
        />
      </LeafMark>
    </ThemeProvider>
  );
}
