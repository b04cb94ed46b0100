import {useRef} from 'react';
import type {FlatList, LayoutChangeEvent} from 'react-native';
import {useEditorEvent, useNote} from '../NoteContext';

/** Keeps a list at the source's relative scroll position until the user turns to the list itself. */
export function useScrollSync() {
  const listRef = useRef<FlatList>(null);
  const heightsRef = useRef({content: 0, viewport: 0});
  const ratioRef = useRef(useNote().editor.scrollRatio);

  function scrollList() {
    const {content, viewport} = heightsRef.current;
    if (ratioRef.current !== null) {
      const offset = ratioRef.current * (content - viewport);
      listRef.current?.scrollToOffset({offset, animated: false});
    }
  }

  function clearRatio() {
    ratioRef.current = null;
  }

  useEditorEvent('scroll', ({ratio}) => {
    ratioRef.current = ratio;
    scrollList();
  });

  return {
    listProps: {
      ref: listRef,
      onLayout({nativeEvent}: LayoutChangeEvent) {
        heightsRef.current.viewport = nativeEvent.layout.height;
      },
      onFocus: clearRatio,
      onPointerMove: clearRatio,
      onTouchStart: clearRatio,
    },
    /** A virtualized list grows as it measures its items. */
    setContentHeight(height: number) {
      heightsRef.current.content = height;
      scrollList();
    },
  };
}
