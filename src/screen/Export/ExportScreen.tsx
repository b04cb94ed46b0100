import type {Space} from '@inkleaf/model/entities';
import type {ExportRequest} from '@inkleaf/model/transferProtocol';
import {useMutation} from '@tanstack/react-query';
import {Banner} from '../../components/Banner';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {DividedRows} from '../../components/DividedRows';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useEntities} from '../../hooks/useEntities';
import {useUser} from '../../hooks/useUser';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../utils/spaces';
import {formatCount} from '../../utils/textFormats';
import {useActionContext} from '../Library/actions/useActionContext';
import {downloadExport} from './downloadExport';

function ExportButton({
  request,
  ...buttonProps
}: ButtonProps & {request: ExportRequest}) {
  const context = useActionContext();
  const {mutate, isPending} = useMutation({
    mutationFn: () => downloadExport(context, request),
    onError: showErrorToast,
  });
  return (
    <Button {...buttonProps} isPending={isPending} onPress={() => mutate()} />
  );
}

function SpaceRow({space, noteCount}: {space: Space; noteCount: number}) {
  return (
    <ListRow
      icon={getSpaceIcon(space)}
      title={getSpaceLabel(space)}
      subtitle={formatCount(noteCount, 'note')}
      trailing={
        <ExportButton
          variant="tinted"
          label="Export"
          aria-label={`Export ${getSpaceLabel(space)}`}
          request={{scope: 'space', id: space.id}}
        />
      }
    />
  );
}

export default function ExportScreen() {
  const user = useUser();
  const spaces = sortSpaces(useEntities('spaces'));
  const notes = useEntities('notes').filter(note => !note.deletedAt);
  return (
    <ScreenLayout title="Export">
      <FormCard
        title="Your notes are yours"
        description="Download a zip of Markdown files that open in any editor, with their folders, attachments, diagrams and comments.">
        {notes.some(note => note.encrypted) && (
          <Banner
            tone="primary"
            icon="lock-outline"
            message="Encrypted notes stay encrypted. For a readable copy, unlock the note and use its menu."
          />
        )}
        <ExportButton
          label="Export everything"
          icon="tray-arrow-up"
          request={{scope: 'account', id: user.id}}
        />
      </FormCard>
      <Card title="One space">
        <DividedRows>
          {spaces.map(space => (
            <SpaceRow
              key={space.id}
              space={space}
              noteCount={notes.filter(note => note.spaceId === space.id).length}
            />
          ))}
        </DividedRows>
      </Card>
      <Card title="One folder or note">
        <Text color="textSecondary">
          Choose Export in its menu. A note also saves as Markdown, HTML or PDF,
          even offline.
        </Text>
      </Card>
    </ScreenLayout>
  );
}
