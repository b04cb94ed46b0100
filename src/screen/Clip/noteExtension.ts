import type {NoteExtension} from '../Note/extensions';
import {SourceBanner} from './SourceBanner';

export default {order: 50, Banner: SourceBanner} satisfies NoteExtension;
