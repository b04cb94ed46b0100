import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradientBackground} from '../../components/layout/GradientBackground';
import type {ScreenProps} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLayout} from '../../hooks/useLayout';
import {usePlatform} from '../../hooks/usePlatform';
import {spacing} from '../../utils/metrics';
import NotePane from './NotePane';
import type {NoteRoute} from './noteRoute';
import {NoteThemeProvider} from './NoteThemeProvider';

export default function NoteScreen({
  route: {params},
  navigation: {setParams},
}: ScreenProps<'Note'>) {
  const {KeyboardAvoidingView} = usePlatform();
  const {push, goBack} = useAppNavigation();
  const {isDesktop} = useLayout();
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
    <NoteThemeProvider noteId={params.noteId}>
      <GradientBackground>
        <KeyboardAvoidingView style={styles.fill}>
          <View role="main" style={[styles.fill, isDesktop && styles.desktop]}>
            <NotePane route={noteRoute} />
          </View>
        </KeyboardAvoidingView>
      </GradientBackground>
    </NoteThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  desktop: {padding: spacing.gutter},
});
