import {ScreenLayout} from '../../components/layout/ScreenLayout';
import type {ScreenProps} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {BookmarkletCard} from './BookmarkletCard';
import ClipForm from './ClipForm';
import {DiscardGuard} from './DiscardGuard';

export default function ClipScreen({route}: ScreenProps<'Clip'>) {
  const {replace} = useAppNavigation();
  const url = route.params?.url ?? '';
  return (
    <ScreenLayout title="Web clip">
      <ClipForm
        key={url}
        share={{title: '', text: url}}
        onSaved={noteId => replace('Note', {noteId})}>
        <DiscardGuard />
      </ClipForm>
      <BookmarkletCard />
    </ScreenLayout>
  );
}
