import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {QueryContent} from '../../../components/QueryContent';
import {Text} from '../../../components/Text';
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
  const maxListHeight = useWindowDimensions().height / 3;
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
          {children}
          {readers.length > 1 && (
            <View>
              <Text variant="captionLabel" color="textSecondary">
                {readers.length} people can reach this note
              </Text>
              {/* The height limit keeps the buttons in view. */}
              <ScrollView
                nestedScrollEnabled
                tabIndex={0}
                style={{maxHeight: maxListHeight}}>
                <ReaderList readers={readers} note={note} />
              </ScrollView>
            </View>
          )}
        </ConfirmationForm>
      )}
    </QueryContent>
  );
}
