import {Suspense} from 'react';
import {useNote} from './NoteContext';

interface ExtensionSlotProps {
  name: 'Background' | 'HeaderActions' | 'ToolbarButtons' | 'Banner' | 'Footer';
}

/** Buttons stay mounted from one note to the next. The other slots are mounted for each note. */
export function ExtensionSlot({name}: ExtensionSlotProps) {
  const {extensions, editor} = useNote();
  const keyPrefix =
    name === 'HeaderActions' || name === 'ToolbarButtons' ? '' : editor.id;
  return extensions.map(
    ({[name]: Component}, index) =>
      Component && (
        <Suspense key={`${keyPrefix}/${index}`}>
          <Component />
        </Suspense>
      ),
  );
}
