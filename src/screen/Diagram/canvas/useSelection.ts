import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, Platform, type TextInput, type View} from 'react-native';

/** `label` puts the caret at the label's end, and `selectedLabel` selects its text. */
export type FocusTarget = 'canvas' | 'label' | 'selectedLabel';

export type SelectElements = (
  ids: readonly string[],
  focusTarget?: FocusTarget,
) => void;

/** What a view's ref holds in a browser. */
interface DomElement {
  focus(options: {focusVisible: boolean}): void;
}

/** What a text input's ref holds in a browser. */
interface DomTextArea {
  value: string;
  setSelectionRange(start: number, end: number): void;
}

function focusLabel(input: TextInput | null, shouldSelectText: boolean): void {
  if (!input || input.isFocused()) {
    return;
  }
  input.focus();
  if (Platform.OS === 'web') {
    // Phones put the caret at the end by themselves.
    const textArea = input as unknown as DomTextArea;
    const {length} = textArea.value;
    textArea.setSelectionRange(shouldSelectText ? 0 : length, length);
  }
}

function focusCanvas(canvas: View | null): void {
  if (Platform.OS === 'web') {
    // The selection shows where the focus is, so the whole canvas needs no ring.
    (canvas as DomElement | null)?.focus({focusVisible: false});
  } else {
    Keyboard.dismiss();
  }
}

/** Holds the selected ids, and moves the focus once the selection's controls have rendered. */
export function useSelection(
  initialIds: readonly string[],
  initialFocusTarget: FocusTarget,
) {
  const canvasRef = useRef<View>(null);
  const labelRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<{
    ids: readonly string[];
    focusTarget?: FocusTarget;
  }>({
    ids: initialIds,
    focusTarget: initialFocusTarget,
  });
  const selectElements = useCallback<SelectElements>(
    (ids, focusTarget) => setSelection({ids, focusTarget}),
    [],
  );
  useLayoutEffect(() => {
    if (selection.focusTarget === 'canvas') {
      focusCanvas(canvasRef.current);
    } else if (selection.focusTarget) {
      focusLabel(labelRef.current, selection.focusTarget === 'selectedLabel');
    }
  }, [selection]);
  return {
    selectedIds: selection.ids,
    isEditingLabel: (selection.focusTarget ?? 'canvas') !== 'canvas',
    selectElements,
    canvasRef,
    labelRef,
  };
}
