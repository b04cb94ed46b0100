import {createContext, useContext, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {string} from 'yup';
import {IconButton, IconColorContext} from '../../../components/IconButton';
import {promptText} from '../../../components/overlay/promptText';
import {ToastObstacle} from '../../../components/overlay/ToastObstacle';
import type {PageControls} from '../../../components/pages/PageList';
import {clampZoom, MAX_ZOOM, MIN_ZOOM} from '../../../components/pages/zoom';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {fixedColors} from '../../../utils/colors';
import {radii, shadows, sizes, spacing} from '../../../utils/metrics';

interface ZoomFrameProps {
  /** `IconButton`s after the zoom buttons. */
  actions?: ReactNode;
  children(controls: PageControls): ReactNode;
}

const ZOOM_FACTOR = 1.5;

/** The page at which a document opens. */
export const InitialPageContext = createContext(1);

function promptPageNumber(
  pageCount: number,
  onSubmit: (pageNumber: number) => void,
) {
  promptText({
    title: 'Go to page',
    label: 'Page number',
    confirmLabel: 'Go',
    inputProps: {inputMode: 'numeric'},
    schema: string()
      .trim()
      .test(
        'range',
        `Enter a number from 1 to ${pageCount}`,
        (text = '') => /^0*[1-9]\d*$/.test(text) && Number(text) <= pageCount,
      ),
    onSubmit: text => onSubmit(Number(text)),
  });
}

/** Floats the zoom buttons and the page number over a list of pages. */
export function ZoomFrame({actions, children}: ZoomFrameProps) {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [position, setPosition] = useState<{
    pageNumber: number;
    pageCount: number;
  }>();
  const [requestedPage, setRequestedPage] = useState({
    pageNumber: useContext(InitialPageContext),
  });
  const positionLabel =
    position && `Page ${position.pageNumber} of ${position.pageCount}`;
  return (
    <View style={styles.frame}>
      {children({
        zoom,
        requestedPage,
        onZoomChange: setZoom,
        onPageChange: (pageNumber, pageCount) =>
          setPosition({pageNumber, pageCount}),
      })}
      <View role="toolbar" aria-label="View" style={styles.toolbar}>
        <ToastObstacle />
        <IconColorContext value="onHeader">
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            size={22}
            disabled={zoom <= MIN_ZOOM}
            onPress={() => setZoom(clampZoom(zoom / ZOOM_FACTOR))}
          />
          {position && (
            <Touchable
              label={`${positionLabel}. Go to page`}
              onPress={() =>
                promptPageNumber(position.pageCount, pageNumber =>
                  setRequestedPage({pageNumber}),
                )
              }
              style={styles.position}>
              <Text
                variant="smallLabel"
                color="onHeader"
                maxFontSizeMultiplier={1.3}>
                {positionLabel}
              </Text>
            </Touchable>
          )}
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            size={22}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => setZoom(clampZoom(zoom * ZOOM_FACTOR))}
          />
          {actions}
        </IconColorContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  toolbar: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.header,
    boxShadow: shadows.floating,
  },
  position: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
