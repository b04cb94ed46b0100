import type {NoteImport} from '@inkleaf/model/transferProtocol';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/overlay/toast';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTransport} from '../../hooks/useTransport';
import {cancelImport} from '../../services/transfer.api';
import type {ColorName} from '../../utils/colors';
import {formatRelativeTime} from '../../utils/dateFormats';
import {spacing} from '../../utils/metrics';
import {showLocation} from '../Library/libraryRoute';
import {describeImport} from './importLabels';
import {RemarkList} from './RemarkList';
import {IMPORTS_QUERY} from './useImports';

const STATUS_ICONS: Record<
  NoteImport['status'],
  {name: IconName; color: ColorName}
> = {
  pending: {name: 'progress-clock', color: 'primary'},
  done: {name: 'check-circle-outline', color: 'success'},
  failed: {name: 'alert-circle-outline', color: 'destructive'},
  cancelled: {name: 'close-circle-outline', color: 'textSecondary'},
};

function ImportAction({noteImport}: {noteImport: NoteImport}) {
  const navigation = useAppNavigation();
  const transport = useTransport();
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    mutationFn: () => cancelImport(transport, noteImport.id),
    onSuccess: () => queryClient.invalidateQueries(IMPORTS_QUERY),
    onError: showErrorToast,
  });
  if (noteImport.status === 'pending') {
    return (
      <Button
        variant="text"
        label="Cancel"
        isPending={isPending}
        onPress={() => mutate()}
      />
    );
  }
  return (
    noteImport.importedCount > 0 && (
      <Button
        variant="text"
        label="View"
        onPress={() => showLocation(navigation, noteImport)}
      />
    )
  );
}

export function ImportRow({noteImport}: {noteImport: NoteImport}) {
  const {fileName, status, totalCount, processedCount, errorMessage} =
    noteImport;
  return (
    <View style={styles.row}>
      <ListRow
        title={fileName}
        leading={<Icon {...STATUS_ICONS[status]} />}
        trailing={<ImportAction noteImport={noteImport} />}>
        <Text variant="caption" role="status">
          {describeImport(noteImport)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {status === 'pending'
            ? 'Continues if you leave'
            : formatRelativeTime(noteImport.createdAt)}
        </Text>
      </ListRow>
      {status === 'pending' && (
        <ProgressBar
          label={`Importing ${fileName}`}
          progress={totalCount ? processedCount / totalCount : undefined}
        />
      )}
      {errorMessage !== null && (
        <Banner tone="destructive" message={errorMessage} />
      )}
      <RemarkList
        heading="Not imported"
        tone="destructive"
        remarks={noteImport.failures}
      />
      <RemarkList
        heading="Adapted to fit"
        tone="warning"
        remarks={noteImport.adaptations}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingBottom: spacing.sm},
});
