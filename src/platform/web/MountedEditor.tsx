import {mountEditor} from '@inkleaf/editor/mountEditor';
import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import type {EditorViewHandle, EditorViewProps} from '../PlatformServices';

export function MountedEditor({ref, onEvent}: EditorViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<EditorViewHandle>(null);
  const handleEvent = useEffectEvent(onEvent);

  useImperativeHandle(
    ref,
    () => ({postMessage: message => editorRef.current?.postMessage(message)}),
    [],
  );

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const editor = mountEditor(containerRef.current, event =>
      handleEvent(event),
    );
    editorRef.current = editor;
    return () => {
      editor.destroy();
      editorRef.current = null;
    };
  }, []);

  return <div ref={containerRef} style={containerStyle} />;
}

const containerStyle: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
