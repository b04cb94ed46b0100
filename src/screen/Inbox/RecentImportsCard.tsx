import type {InboxImport} from '@inkleaf/model/entities';
import {Fragment, useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {useEntity} from '../../hooks/useEntity';
import {formatRelativeTime} from '../../utils/dateFormats';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 25;

function ImportRow({
  subject,
  fromAddress,
  createdAt,
  noteId,
  status,
  reason,
}: InboxImport) {
  const {navigate} = useAppNavigation();
  const note = useEntity('notes', noteId);
  const isRejected = status === 'rejected';
  const sender = note?.encrypted
    ? 'Encrypted'
    : fromAddress || 'Unknown sender';
  return (
    <ListRow
      title={subject || note?.title || '(no subject)'}
      subtitle={`${sender} · ${formatRelativeTime(createdAt)}`}
      leading={
        isRejected ? (
          <Icon name="email-remove-outline" color="destructive" />
        ) : (
          <Icon name="email-check-outline" color="success" label="Saved" />
        )
      }
      onPress={note && (() => navigate('Note', {noteId: note.id}))}>
      {isRejected && (
        <Text variant="caption" color="destructive">
          Rejected. {reason}
        </Text>
      )}
      {!isRejected && !note && (
        <Text variant="caption" color="textSecondary">
          Its note was moved or deleted.
        </Text>
      )}
    </ListRow>
  );
}

export function RecentImportsCard({spaceId}: {spaceId: string}) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const imports = useEntities('inboxImports')
    .filter(entry => entry.spaceId === spaceId)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  return (
    <Card title="Recent imports">
      {imports.length === 0 && (
        <EmptyState message="No mail yet. Forward an e-mail to the address above." />
      )}
      {imports.slice(0, rowCount).map(entry => (
        <Fragment key={entry.id}>
          <Divider />
          <ImportRow {...entry} />
        </Fragment>
      ))}
      {imports.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}
