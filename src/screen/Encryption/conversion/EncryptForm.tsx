import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {QueryContent} from '../../../components/QueryContent';
import {ReaderList} from '../access/ReaderList';
import {useReaderAccess, type AccessTarget} from '../access/useReaderAccess';
import {ConfirmationForm, type ConfirmationFormProps} from './ConfirmationForm';
import {Fact} from './Fact';

interface EncryptFormProps extends Omit<ConfirmationFormProps, 'onConfirm'> {
  note: AccessTarget;
  /** Receives the people that the form showed. */
  onConfirm(readers: readonly ReaderAccess[]): Promise<void>;
}

/** Says what encryption covers and who will get the key. */
export function EncryptForm({
  note,
  onConfirm,
  children,
  ...formProps
}: EncryptFormProps) {
  return (
    <QueryContent query={useReaderAccess(note)}>
      {readers => (
        <ConfirmationForm {...formProps} onConfirm={() => onConfirm(readers)}>
          <Fact icon="lock-outline">
            Its text, to-dos, files and comments are encrypted on this device.
          </Fact>
          <Fact icon="eye-outline">
            The title and tags stay readable. Search matches the title only.
          </Fact>
          <Fact icon="link-variant-off">
            It has no public link or live editing, and stays off the Task board.
          </Fact>
          {readers.length > 1 && <ReaderList readers={readers} note={note} />}
          {children}
        </ConfirmationForm>
      )}
    </QueryContent>
  );
}
