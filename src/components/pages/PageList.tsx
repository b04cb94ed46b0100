import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import {isBrowserModalOpen} from '../overlay/isBrowserModalOpen';
import {
  getPageLayout,
  getPageOffset,
  getVisiblePages,
  type Size,
} from './pageLayout';
import {usePinchZoom} from './zoom';

export interface PageControls {
  /** 1 fits a page to the view's width. */
  zoom: number;
  /** Each new object scrolls to its page. */
  requestedPage?: {pageNumber: number};
  onZoomChange(zoom: number): void;
  onPageChange?(pageNumber: number, pageCount: number): void;
}

interface PageListProps extends PageControls {
  pageCount: number;
  /** The width of each page's frame over its height. Without it, a frame has the size of the view. */
  aspectRatio?: number;
  renderPage(pageNumber: number): ReactNode;
}

function PageScroller({
  viewport,
  pageCount,
  aspectRatio,
  zoom,
  requestedPage,
  onPageChange,
  renderPage,
}: PageListProps & {viewport: Size}) {
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const layout = getPageLayout(viewport, pageCount, aspectRatio, zoom);
  const {contentWidth, contentHeight} = layout;
  const [offsetY, setOffsetY] = useState(0);
  const scrollState = useRef({x: 0, y: 0, contentWidth, contentHeight});
  const {currentPageNumber, mountedPageNumbers} = getVisiblePages(
    layout,
    viewport,
    offsetY,
  );

  const reportPage = useEffectEvent(() =>
    onPageChange?.(currentPageNumber, pageCount),
  );
  useEffect(() => reportPage(), [currentPageNumber, pageCount]);

  // A browser scrolls by keyboard only the element that has the focus.
  useEffect(() => {
    if (Platform.OS === 'web' && !isBrowserModalOpen()) {
      verticalRef.current
        ?.getScrollableNode()
        .focus({focusVisible: false, preventScroll: true});
    }
  }, []);

  const scrollToPage = useEffectEvent((pageNumber: number) =>
    verticalRef.current?.scrollTo({
      y: getPageOffset(layout, viewport, pageNumber),
      animated: false,
    }),
  );
  useEffect(() => {
    if (requestedPage) {
      scrollToPage(requestedPage.pageNumber);
    }
  }, [requestedPage]);

  // Keeps the point at the centre of the view in position when the zoom changes.
  useLayoutEffect(() => {
    const previous = scrollState.current;
    const scaleOffset = (offset: number, length: number, scale: number) =>
      Math.max(0, (offset + length / 2) * scale - length / 2);
    const x = scaleOffset(
      previous.x,
      viewport.width,
      contentWidth / previous.contentWidth,
    );
    const y = scaleOffset(
      previous.y,
      viewport.height,
      contentHeight / previous.contentHeight,
    );
    scrollState.current = {x, y, contentWidth, contentHeight};
    horizontalRef.current?.scrollTo({x, animated: false});
    verticalRef.current?.scrollTo({y, animated: false});
  }, [contentWidth, contentHeight, viewport]);

  function handleVerticalScroll({contentOffset}: NativeScrollEvent) {
    scrollState.current.y = contentOffset.y;
    setOffsetY(contentOffset.y);
  }

  return (
    <ScrollView
      ref={horizontalRef}
      horizontal
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollState.current.x = nativeEvent.contentOffset.x;
      }}>
      <ScrollView
        ref={verticalRef}
        role="region"
        aria-label="Preview"
        tabIndex={0}
        nestedScrollEnabled
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) => handleVerticalScroll(nativeEvent)}
        style={{width: contentWidth, height: viewport.height}}
        contentContainerStyle={{height: contentHeight}}>
        {mountedPageNumbers.map(pageNumber => (
          <View
            key={pageNumber}
            style={[
              styles.page,
              layout.pageSize,
              {top: layout.firstPageTop + (pageNumber - 1) * layout.pageStride},
            ]}>
            {renderPage(pageNumber)}
          </View>
        ))}
      </ScrollView>
    </ScrollView>
  );
}

/** A zoomable column of equal frames. Only the pages near the view are mounted. */
export function PageList(props: PageListProps) {
  const [viewport, setViewport] = useState<Size>();
  const pinchProps = usePinchZoom(props.zoom, props.onZoomChange);
  return (
    <View
      {...pinchProps}
      id="page-list"
      // A screen below the top of its stack is laid out with no size.
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setViewport(layout)
      }
      style={styles.list}>
      {viewport && <PageScroller {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden'},
  page: {position: 'absolute', alignSelf: 'center'},
});
