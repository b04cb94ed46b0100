import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradientBackground} from '../../components/layout/GradientBackground';
import type {ScreenProps} from '../../core/AppFeature';
import {ThemeProvider} from '../../core/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntity} from '../../hooks/useEntity';
import {useLayout} from '../../hooks/useLayout';
import {usePlatform} from '../../hooks/usePlatform';
import {useSyncValue} from '../../hooks/useSyncValue';
import {spacing} from '../../utils/metrics';
import NotePane from './NotePane';
import type {NoteRoute} from './noteRoute';

export default function NoteScreen({
  route: {params},
  navigation: {setParams},
}: ScreenProps<'Note'>) {
  const {KeyboardAvoidingView} = usePlatform();
  const {push, goBack} = useAppNavigation();
  const {isDesktop} = useLayout();
  const spaceId = useSyncValue(
    'notes',
    client => client.getEntity('notes', params.noteId)?.spaceId,
  );
  const space = useEntity('spaces', spaceId);
  const noteRoute = useMemo(
    (): NoteRoute => ({
      params,
      isStandalone: true,
      setParams,
      openNote: noteParams => push('Note', noteParams),
      closeNote: goBack,
    }),
    [goBack, params, push, setParams],
  );
  return (
    <ThemeProvider themeName={space?.theme}>
      <GradientBackground>
        <KeyboardAvoidingView style={styles.fill}>
          <View role="main" style={[styles.fill, isDesktop && styles.desktop]}>
            <NotePane route={noteRoute} />
          </View>
        </KeyboardAvoidingView>
      </GradientBackground>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  desktop: {padding: spacing.gutter},
});
