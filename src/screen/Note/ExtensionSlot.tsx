import {Suspense} from 'react';
import {useNote} from './NoteContext';

interface ExtensionSlotProps {
  name: 'Background' | 'HeaderActions' | 'ToolbarButtons' | 'Banner' | 'Footer';
}

export function ExtensionSlot({name}: ExtensionSlotProps) {
  return useNote().extensions.map(
    ({[name]: Component}, index) =>
      Component && (
        <Suspense key={index}>
          <Component />
        </Suspense>
      ),
  );
}
