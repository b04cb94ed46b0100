import {Button, type ButtonProps} from '../../components/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {formatLongDate} from '../../utils/dateFormats';
import {useCreateNote} from '../Library/actions/useCreateNote';
import type {JournalEntry} from './journalEntries';

interface WriteButtonProps extends ButtonProps {
  date: string;
  /** The user's entry for `date`. Without one, a press creates it. */
  entry?: JournalEntry;
}

export function WriteButton({date, entry, ...buttonProps}: WriteButtonProps) {
  const navigation = useAppNavigation();
  const {spaceId} = useCurrentSpace();
  const openNote = (noteId: string) => navigation.navigate('Note', {noteId});
  const createNote = useCreateNote(
    {location: {spaceId, folderId: null}, openNote},
    {title: formatLongDate(date), journalDate: date},
  );
  return (
    <Button
      icon="pencil-outline"
      onPress={() => (entry ? openNote(entry.id) : createNote('rich'))}
      {...buttonProps}
    />
  );
}
