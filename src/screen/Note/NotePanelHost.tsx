import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {DeferredSuspense} from '../../components/DeferredSuspense';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/overlay/Sheet';
import {Skeleton} from '../../components/Skeleton';
import {useLayout} from '../../hooks/useLayout';
import {sizes, spacing} from '../../utils/metrics';
import {useNote} from './NoteContext';

/** Shows the panel that the route names: beside the note on desktop, otherwise in a sheet. */
export function NotePanelHost() {
  const {route, extensions} = useNote();
  const {isDesktop} = useLayout();
  const isFocused = useIsFocused();
  const [, panel] =
    extensions
      .flatMap(({panels = {}}) => Object.entries(panels))
      .find(([name]) => name === route.params.panel) ?? [];
  if (!panel) {
    return null;
  }
  const closePanel = () =>
    route.setParams({panel: undefined, itemId: undefined});
  const content = (
    <DeferredSuspense key={route.params.panel} fallback={<Skeleton />}>
      <panel.Component />
    </DeferredSuspense>
  );
  if (!isDesktop) {
    return (
      isFocused && (
        <Sheet title={panel.title} isScrollable={false} onClose={closePanel}>
          {content}
        </Sheet>
      )
    );
  }
  return (
    <Card
      role="complementary"
      aria-label={panel.title}
      title={panel.title}
      actions={
        <IconButton
          icon="close"
          label="Close"
          size={22}
          onPress={closePanel}
          style={styles.closeButton}
        />
      }
      style={styles.panel}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {width: sizes.listPane, paddingTop: spacing.md},
  closeButton: {marginEnd: -spacing.gutter},
});
