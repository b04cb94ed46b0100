import type {MountedEditor} from '@inkleaf/editor/mountEditor';
import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import type {EditorViewProps} from '../PlatformServices';

/** React searches the whole component tree for a handler of each event that reaches its root. */
const TYPING_EVENT_TYPES = ['keypress', 'beforeinput', 'textInput', 'input'];

function stopPropagation(event: Event): void {
  event.stopPropagation();
}

export function EditorView({ref, onEvent}: EditorViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<MountedEditor>(null);
  const {showBoundary} = useErrorBoundary();
  const handleEvent = useEffectEvent(onEvent);

  useImperativeHandle(
    ref,
    () => ({postMessage: message => editorRef.current?.postMessage(message)}),
    [],
  );

  useEffect(() => {
    for (const type of TYPING_EVENT_TYPES) {
      containerRef.current?.addEventListener(type, stopPropagation);
    }
  }, []);

  // Imported here, because a Suspense fallback would delay the first note by up to 300 ms.
  useEffect(() => {
    let isCurrent = true;
    import('@inkleaf/editor/mountEditor')
      .then(({mountEditor}) => {
        if (isCurrent && containerRef.current) {
          editorRef.current = mountEditor(containerRef.current, event =>
            handleEvent(event),
          );
        }
      })
      .catch(showBoundary);
    return () => {
      isCurrent = false;
      editorRef.current?.destroy();
      editorRef.current = null;
    };
  }, [showBoundary]);

  return <div ref={containerRef} style={containerStyle} />;
}

const containerStyle: CSSProperties = {position: 'absolute', inset: 0};
