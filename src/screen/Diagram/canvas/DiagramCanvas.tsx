import type {Figure} from '@inkleaf/diagram/figure';
import {getBounds, type Box} from '@inkleaf/diagram/geometry';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import {
  View,
  type GestureResponderEvent,
  type PointerEvent,
} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {G} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../core/theme';
import {
  ARROW_KEY_VECTORS,
  runKeyBinding,
  type KeyBindings,
  type KeyEvent,
} from '../../../utils/keyBindings';
import {radii} from '../../../utils/metrics';
import {CanvasGestures, type GestureHandlers} from './CanvasGestures';
import {useBrowserGestures} from './useBrowserGestures';
import type {Viewport} from './Viewport';
import {ZOOM_STEP, ZoomControls} from './ZoomControls';

interface DiagramCanvasProps extends PropsWithChildren, GestureHandlers {
  label: string;
  /** Announced when it changes. */
  selectionDescription: string;
  canvasRef: RefObject<View | null>;
  viewport: Viewport;
  /** The content to fit; `children` draw it. */
  figures: readonly Figure[];
  /** Scrolled into view when it changes. */
  selectedBox: Box | undefined;
  keyBindings: KeyBindings;
  /** Called before an unbound character is inserted, which then goes to the field that has the focus. */
  onTypeCharacter(): void;
}

const AnimatedGroup = Animated.createAnimatedComponent(G);

const ANIMATION = {duration: 180};
const KEY_PAN_DISTANCE = 60;

function getViewportBindings(viewport: Viewport): KeyBindings {
  const zoomIn = () => viewport.zoomBy(ZOOM_STEP);
  return {
    '+': zoomIn,
    '=': zoomIn,
    '-': () => viewport.zoomBy(1 / ZOOM_STEP),
    '0': () => viewport.fitContent(),
    ...Object.fromEntries(
      ARROW_KEY_VECTORS.map(([key, {x, y}]) => [
        key,
        () =>
          viewport.panBy(
            {x: -x * KEY_PAN_DISTANCE, y: -y * KEY_PAN_DISTANCE},
            true,
          ),
      ]),
    ),
  };
}

/** Pans and zooms its children without rendering them again. */
function ViewportGroup({
  viewport,
  children,
}: PropsWithChildren<{viewport: Viewport}>) {
  // Reanimated animates an object in place, so it is given copies.
  const transform = useSharedValue({...viewport.transform});
  useEffect(() => {
    transform.set({...viewport.transform});
    return viewport.subscribe((value, isAnimated) =>
      transform.set(
        isAnimated ? withTiming({...value}, ANIMATION) : {...value},
      ),
    );
  }, [viewport, transform]);
  const animatedProps = useAnimatedProps(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>
  );
}

export function DiagramCanvas({
  label,
  selectionDescription,
  canvasRef,
  viewport,
  figures,
  selectedBox,
  keyBindings,
  onTypeCharacter,
  onTap,
  startDrag,
  children,
}: DiagramCanvasProps) {
  const styles = useStyles();
  const [isMeasured, setIsMeasured] = useState(false);
  const gestures = useMemo(() => new CanvasGestures(viewport), [viewport]);
  const gesture = useSimultaneousGestures(
    usePanGesture(gestures.panConfig),
    usePinchGesture(gestures.pinchConfig),
    useTapGesture(gestures.tapConfig),
  );
  useLayoutEffect(() => gestures.setHandlers({onTap, startDrag}));
  useLayoutEffect(
    () =>
      viewport.setContent(
        getBounds(figures.map(figure => figure.bounds)),
        selectedBox && getBounds([selectedBox]),
      ),
    [viewport, figures, selectedBox],
  );
  useBrowserGestures(canvasRef, viewport);

  // React Native's types omit these handlers, which react-native-web forwards to the DOM.
  const domHandlers: object = {
    onKeyDownCapture(event: KeyEvent & {stopPropagation(): void}) {
      const {key, ctrlKey, metaKey} = event.nativeEvent;
      const bindings = {...getViewportBindings(viewport), ...keyBindings};
      if (key.length === 1 && !bindings[key] && !ctrlKey && !metaKey) {
        onTypeCharacter();
      } else {
        runKeyBinding(event, bindings);
      }
      // Gesture Handler would report these keys as a tap on the canvas's centre.
      if (['Enter', ' '].includes(key)) {
        event.stopPropagation();
      }
    },
    onPointerDown: ({nativeEvent}: PointerEvent) =>
      gestures.setIsShiftHeld(nativeEvent.shiftKey),
    // The mouse event that follows a tap would take the focus from the label field.
    onMouseDown: (event: GestureResponderEvent) => event.preventDefault(),
  };

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          ref={canvasRef}
          accessible
          role="application"
          aria-label={label}
          tabIndex={0}
          onLayout={({nativeEvent}) => {
            viewport.setSize(nativeEvent.layout);
            setIsMeasured(true);
          }}
          style={styles.canvas}
          {...domHandlers}>
          {isMeasured && (
            <Svg width="100%" height="100%" style={styles.drawing}>
              <ViewportGroup viewport={viewport}>{children}</ViewportGroup>
            </Svg>
          )}
        </View>
      </GestureDetector>
      <ZoomControls viewport={viewport} />
      <Text aria-live="polite" style={styles.announcement}>
        {selectionDescription}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {flex: 1},
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
    outlineColor: colors.inputBorder,
  },
  // Gestures hit-test the geometry. A browser would lose a touch whose target element is removed.
  drawing: {position: 'absolute', pointerEvents: 'none'},
  announcement: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
}));
