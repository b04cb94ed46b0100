import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {OverlayHost} from '../../components/overlay/OverlayHost';
import {ToastLayoutProvider} from '../../components/overlay/toastLayout';
import {useModalProps} from '../../components/overlay/useModalProps';
import {Skeleton} from '../../components/Skeleton';
import {useLayout} from '../../hooks/useLayout';
import {usePlatform} from '../../hooks/usePlatform';
import {spacing} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import {DiagramHeader} from './DiagramHeader';
import {DiagramStore} from './DiagramStore';
import {useDiagramRoute} from './useDiagramRoute';

interface DiagramScreenProps {
  blockId: string;
}

const FlowchartEditor = lazy(() => import('./flowchart/FlowchartEditor'));
const MindMapEditor = lazy(() => import('./mindMap/MindMapEditor'));

export default function DiagramScreen({blockId}: DiagramScreenProps) {
  const {session, editor, isReadOnly} = useNote();
  const {closeDiagram} = useDiagramRoute();
  const {KeyboardAvoidingView} = usePlatform();
  const {isWide, isDesktop} = useLayout();
  const {bottom, left, right} = useSafeAreaInsets();
  const store = useMemo(
    () => new DiagramStore(session, blockId),
    [session, blockId],
  );
  const block = useSyncExternalStore(store.subscribe, store.getBlock);
  const title = block ? getEmbedLabel(block) : 'Diagram';
  const Editor = block?.type === 'flowchart' ? FlowchartEditor : MindMapEditor;
  // On smaller screens, returning the focus would raise the on-screen keyboard.
  const restoreFocus = useEffectEvent(() => {
    if (isDesktop) {
      editor.runCommand({name: 'focus'});
    }
  });
  useEffect(() => () => restoreFocus(), []);
  // A browser requests closing on every Escape, which here first clears the selection or cancels a composition.
  const modalProps = useModalProps(
    title,
    Platform.OS === 'web' ? undefined : closeDiagram,
  );
  return (
    <Modal {...modalProps}>
      <GestureHandlerRootView style={styles.fill}>
        <ToastLayoutProvider>
          <GradientBackground>
            <DiagramHeader
              title={title}
              block={block}
              store={store}
              onBack={closeDiagram}
            />
            <KeyboardAvoidingView style={styles.fill}>
              <Card
                style={[
                  styles.card,
                  isWide ? styles.wideCard : styles.narrowCard,
                  {
                    paddingBottom: bottom + spacing.gutter,
                    paddingLeft: left + spacing.gutter,
                    paddingRight: right + spacing.gutter,
                  },
                ]}>
                {block ? (
                  <Suspense fallback={<Skeleton />}>
                    <Editor
                      fields={block.fields}
                      store={store}
                      isReadOnly={isReadOnly}
                      onClose={closeDiagram}
                    />
                  </Suspense>
                ) : (
                  <EmptyState
                    message="This diagram is no longer in the note."
                    action={{label: 'Back to the note', onPress: closeDiagram}}
                  />
                )}
              </Card>
            </KeyboardAvoidingView>
          </GradientBackground>
          <OverlayHost />
        </ToastLayoutProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {flex: 1, gap: spacing.sm, paddingTop: spacing.gutter},
  wideCard: {margin: spacing.gutter},
  narrowCard: {
    marginTop: 6,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
