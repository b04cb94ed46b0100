import type {NoteExtension} from '../Note/extensions';
import {InsertComponentButton} from './InsertComponentButton';

export default {
  order: 90,
  ToolbarButtons: InsertComponentButton,
} satisfies NoteExtension;
