export interface Size {
  width: number;
  height: number;
}

interface PageLayout {
  pageCount: number;
  pageSize: Size;
  firstPageTop: number;
  /** The distance between the tops of two consecutive pages. */
  pageStride: number;
  contentWidth: number;
  contentHeight: number;
}

const PAGE_GAP = 10;
const MAX_FITTED_WIDTH = 860;
const OVERSCAN_PAGE_COUNT = 2;

export function getPageLayout(
  viewport: Size,
  pageCount: number,
  aspectRatio: number | undefined,
  zoom: number,
): PageLayout {
  const gap = aspectRatio ? PAGE_GAP : 0;
  const width =
    zoom *
    (aspectRatio
      ? Math.min(viewport.width - 2 * gap, MAX_FITTED_WIDTH)
      : viewport.width);
  const height = aspectRatio ? width / aspectRatio : zoom * viewport.height;
  const columnHeight = pageCount * (height + gap) + gap;
  return {
    pageCount,
    pageSize: {width, height},
    firstPageTop: gap + Math.max(0, viewport.height - columnHeight) / 2,
    pageStride: height + gap,
    contentWidth: Math.max(width + 2 * gap, viewport.width),
    contentHeight: Math.max(columnHeight, viewport.height),
  };
}

export function getVisiblePages(
  {pageCount, pageStride, contentHeight}: PageLayout,
  viewport: Size,
  offsetY: number,
) {
  const getPageNumber = (y: number) =>
    Math.min(Math.max(Math.floor(y / pageStride) + 1, 1), pageCount);
  const overscanHeight = OVERSCAN_PAGE_COUNT * pageStride;
  const firstPageNumber = getPageNumber(offsetY - overscanHeight);
  const lastPageNumber = getPageNumber(
    offsetY + viewport.height + overscanHeight,
  );
  // Several short pages fit the view, so the last ones never reach its top.
  const isAtEnd = offsetY > 0 && offsetY >= contentHeight - viewport.height - 1;
  return {
    currentPageNumber: isAtEnd
      ? pageCount
      : getPageNumber(offsetY + Math.min(pageStride, viewport.height) / 2),
    mountedPageNumbers: Array.from(
      {length: lastPageNumber - firstPageNumber + 1},
      (_, index) => firstPageNumber + index,
    ),
  };
}

/** Returns the scroll offset that puts the page at the top of the view, or as near as possible. */
export function getPageOffset(
  {pageStride, contentHeight}: PageLayout,
  viewport: Size,
  pageNumber: number,
): number {
  return Math.min(
    (pageNumber - 1) * pageStride,
    contentHeight - viewport.height,
  );
}
