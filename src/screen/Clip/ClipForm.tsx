import {findClipUrl} from '@inkleaf/model/clips';
import type {ReactNode} from 'react';
import {useDispatch} from 'react-redux';
import {object, string} from 'yup';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {FormCard} from '../../components/FormCard';
import {LocationField} from '../../components/notes/LocationField';
import {useSyncClient} from '../../hooks/useSyncClient';
import {setClipLocation} from './clip.slice';
import {ClipFields, type ClipValues} from './ClipFields';
import {saveClip} from './clipMutations';
import {useClipLocation} from './useClipLocation';

interface ClipFormProps {
  share: {title: string; text: string};
  onSaved(noteId: string): unknown;
  /** Mounted inside the form. */
  children?: ReactNode;
}

const schema = object({
  text: string().trim().required('Paste a link or some text'),
});

export default function ClipForm({share, onSaved, children}: ClipFormProps) {
  const client = useSyncClient();
  const dispatch = useDispatch();
  const location = useClipLocation();

  async function submitClip({text, title, shouldFetchPage}: ClipValues) {
    const url = shouldFetchPage ? findClipUrl(text) : undefined;
    await onSaved(await saveClip(client, {text, title, url}, location));
  }

  return (
    <FormCard
      title="New clip"
      description="A link becomes a readable copy of its page. Anything else is saved as it is.">
      <Form
        initialValues={{
          text: share.text,
          title: share.title,
          shouldFetchPage: true,
        }}
        schema={schema}
        onSubmit={submitClip}>
        <ClipFields />
        <LocationField
          location={location}
          onChange={nextLocation => dispatch(setClipLocation(nextLocation))}
        />
        <SubmitButton label="Save" />
        {children}
      </Form>
    </FormCard>
  );
}
