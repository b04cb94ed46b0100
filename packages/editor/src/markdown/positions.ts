import type {TextPosition} from '@inkleaf/model/protocol';
import type {Text} from '@codemirror/state';
import type {LineModel} from './LineModel';

export function getTextPosition(
  doc: Text,
  model: LineModel,
  position: number,
): TextPosition {
  const line = doc.lineAt(position);
  return {
    blockId: model.getBlock(line.number).id,
    offset: position - line.from,
  };
}

export function resolveTextPosition(
  doc: Text,
  model: LineModel,
  {blockId, offset}: TextPosition,
): number | undefined {
  const lineNumber = model.findLineNumber(blockId);
  if (lineNumber === undefined) {
    return undefined;
  }
  const line = doc.line(lineNumber);
  return line.from + Math.max(0, Math.min(offset, line.length));
}
