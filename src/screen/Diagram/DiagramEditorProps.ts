import type {DiagramFields} from '@inkleaf/diagram/fields';
import type {DiagramStore} from './DiagramStore';

export interface DiagramEditorProps {
  fields: DiagramFields;
  store: DiagramStore;
  isReadOnly: boolean;
  onClose(): void;
}
