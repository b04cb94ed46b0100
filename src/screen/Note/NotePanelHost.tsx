import {useIsFocused} from '@react-navigation/native';
import {DeferredSuspense} from '../../components/DeferredSuspense';
import {Sheet} from '../../components/overlay/Sheet';
import {Skeleton} from '../../components/Skeleton';
import {useLayout} from '../../hooks/useLayout';
import {useNote} from './NoteContext';
import {SidePanel} from './SidePanel';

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
    <SidePanel
      key={route.params.panel}
      title={panel.title}
      onClose={closePanel}>
      {content}
    </SidePanel>
  );
}
