import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {View} from 'react-native';
import {ReaderRow} from './ReaderRow';
import type {AccessTarget} from './useReaderAccess';

export function ReaderList({
  readers,
  note,
}: {
  readers: readonly ReaderAccess[];
  note: AccessTarget;
}) {
  return (
    <View role="list" aria-label="People">
      {readers.map(reader => (
        <ReaderRow key={reader.id} reader={reader} note={note} />
      ))}
    </View>
  );
}
