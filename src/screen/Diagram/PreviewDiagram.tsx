import {isDiagramBlock} from '@inkleaf/diagram/fields';
import type {Block} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {radii} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import DiagramPicture from './DiagramPicture';

interface PreviewDiagramProps {
  block: Block;
}

export default function PreviewDiagram({block}: PreviewDiagramProps) {
  const {dispatchEvent} = useNote().editor;
  return (
    <Touchable
      label={`Open ${getEmbedLabel(block)}`}
      onPress={() =>
        dispatchEvent({type: 'blockAction', blockId: block.id, action: 'open'})
      }
      style={styles.button}>
      {isDiagramBlock(block) && <DiagramPicture block={block} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {borderRadius: radii.inset}});
