import type {HistoryVersion} from '@inkleaf/model/historyProtocol';
import {AvatarStack} from '../../components/AvatarStack';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {formatDateTime} from '../../utils/dateFormats';
import type {NoteHistory} from './historyQueries';

interface VersionRowProps {
  version: HistoryVersion;
  history: NoteHistory;
  onPress?(): void;
}

export function VersionRow({version, history, onPress}: VersionRowProps) {
  const authors = version.authorIds.map(history.getAuthor);
  const names = authors.map(({displayName}) => displayName).join(', ');
  return (
    <ListRow
      title={formatDateTime(version.endedAt)}
      subtitle={version.version === 0 ? `Created by ${names}` : names}
      leading={<AvatarStack users={authors} maxCount={2} />}
      trailing={version === history.versions[0] && <Chip label="Current" />}
      onPress={onPress}
    />
  );
}
