import {lazy, Suspense, useRef, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ModalLayer} from '../../components/overlay/ModalLayer';
import {useModalInsets} from '../../components/overlay/useModalInsets';
import {useRestoreFocus} from '../../components/overlay/useRestoreFocus';
import {Skeleton} from '../../components/Skeleton';
import {createThemedStyles} from '../../core/theme';
import {radii, shadows, spacing} from '../../utils/metrics';
import type {OptionsHandle} from './QuickSwitcherOptions';
import {SearchField} from './SearchField';

// The field is not lazy, so that it receives the keys typed straight after the shortcut.
const QuickSwitcherOptions = lazy(() => import('./QuickSwitcherOptions'));

interface QuickSwitcherProps {
  onClose(): void;
}

export function QuickSwitcher({onClose}: QuickSwitcherProps) {
  const styles = useStyles();
  const {top, bottom} = useModalInsets();
  const optionsRef = useRef<OptionsHandle>(null);
  const [query, setQuery] = useState('');
  useRestoreFocus();
  return (
    <ModalLayer isDimmed label="Quick switcher" onClose={onClose}>
      <View
        style={[
          styles.panel,
          {marginTop: top + spacing.xs, marginBottom: bottom + spacing.xl},
        ]}>
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => optionsRef.current?.openActiveOption()}
          trailing={
            <IconButton
              icon="close"
              label="Close"
              size={20}
              color="textSecondary"
              onPress={onClose}
            />
          }
        />
        <Suspense fallback={<Skeleton />}>
          <QuickSwitcherOptions
            ref={optionsRef}
            query={query}
            onClose={onClose}
          />
        </Suspense>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    width: 600,
    maxWidth: '96%',
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card + spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
