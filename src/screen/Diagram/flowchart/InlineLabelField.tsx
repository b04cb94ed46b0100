import {FONT_FAMILY} from '@inkleaf/diagram/figure';
import type {EdgeGeometry} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import type {NodeGeometry} from '@inkleaf/diagram/flowchart/shapes';
import {useEffect, useEffectEvent, useSyncExternalStore, type Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {getLabelInputProps} from '../labelInput';
import {useDiagramPalette} from '../useDiagramPalette';
import type {FlowchartActions} from './FlowchartActions';

interface InlineLabelFieldProps {
  element: NodeGeometry | EdgeGeometry;
  actions: FlowchartActions;
  inputRef: Ref<TextInput>;
}

/** Text widths are estimates, so the field is wider by this much to wrap no earlier than the figure. */
const WIDTH_ALLOWANCE = 24;
const PLACEHOLDER_WIDTH = 56;

/** Edits a label at its position on the canvas, which omits that label meanwhile. */
export function InlineLabelField({
  element,
  actions,
  inputRef,
}: InlineLabelFieldProps) {
  const {viewport} = actions;
  const {id, label, text} = element;
  const palette = useDiagramPalette();
  const {x, y, scale} = useSyncExternalStore(
    viewport.subscribe,
    () => viewport.transform,
  );
  const isEdge = 'labelBox' in element;
  const center = isEdge ? element.labelBox : element;
  const width = Math.max(text.width + WIDTH_ALLOWANCE, PLACEHOLDER_WIDTH);
  const lineHeight = text.height / text.lines.length;
  const finishEditing = () => actions.selectElements([id], 'canvas');

  const revealLabel = useEffectEvent(() => viewport.ensureLegibleScale(center));
  useEffect(() => revealLabel(), [id]);

  return (
    <TextInput
      {...getLabelInputProps(
        label,
        nextLabel => actions.setLabel(id, nextLabel),
        {
          Enter: finishEditing,
          Escape: finishEditing,
        },
      )}
      ref={inputRef}
      aria-label="Label"
      placeholder="Label"
      placeholderTextColor={palette.line}
      style={[
        styles.field,
        {
          left: x + center.x * scale - width / 2,
          top: y + (center.y - text.height / 2) * scale,
          width,
          // The layout omits a trailing empty line, on which the caret can be.
          height: text.height + (label.endsWith('\n') ? lineHeight : 0),
          transform: [{scale}],
          fontSize: text.fontSize,
          lineHeight,
          color: palette.text,
        },
        isEdge && label === '' && {backgroundColor: palette.surface},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    transformOrigin: 'top',
    overflow: 'hidden',
    fontFamily: FONT_FAMILY,
    textAlign: 'center',
    // The selection's outline shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
