import type {Space} from '@inkleaf/model/entities';
import {getFolderPath} from '@inkleaf/model/folderTree';
import {canActOnSpace} from '@inkleaf/model/permissions';
import {useMutation} from '@tanstack/react-query';
import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEntities} from '../../hooks/useEntities';
import {useSyncClient} from '../../hooks/useSyncClient';
import {getErrorMessage} from '../../utils/errorMessages';
import {spacing} from '../../utils/metrics';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../utils/spaces';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {EmptyState} from '../EmptyState';
import {NavigationRow} from '../NavigationRow';
import {OverlayThemeProvider} from '../overlay/overlayTheme';
import {Sheet} from '../overlay/Sheet';
import {getFolderRows} from './folderRows';
import {FolderTreeRow} from './FolderTreeRow';
import {getSpaceRole} from './noteAccess';
import type {NoteLocation} from './noteLocation';
import {promptNewFolder} from './promptNewFolder';
import {useSpaceFolders} from './useSpaceFolders';

interface FolderPickerSheetProps {
  title: string;
  confirmLabel: string;
  /** Defaults to the root of the first listed space. */
  initialLocation?: NoteLocation;
  /** Narrows the list, which has every space in which the user may create notes. */
  isSpaceListed?(space: Space): boolean;
  /** This folder and its subtree are left out. */
  excludedFolderId?: string;
  /** Returns what the user should know before confirming a location in `space`. */
  getNotice?(space: Space): string | undefined;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(location: NoteLocation): unknown;
  onClose(): void;
}

/** Picks a space and a folder in it. */
export function FolderPickerSheet({
  title,
  confirmLabel,
  initialLocation,
  isSpaceListed = () => true,
  excludedFolderId,
  getNotice,
  onConfirm,
  onClose,
}: FolderPickerSheetProps) {
  const client = useSyncClient();
  const spaces = sortSpaces(useEntities('spaces')).filter(
    space =>
      canActOnSpace(getSpaceRole(client, space.id), 'createNote') &&
      isSpaceListed(space),
  );
  const [location, setLocation] = useState<NoteLocation>({
    spaceId: initialLocation?.spaceId ?? spaces[0]?.id ?? '',
    folderId: initialLocation?.folderId ?? null,
  });
  const folders = useSpaceFolders(location.spaceId).filter(
    ({id}) => id !== excludedFolderId,
  );
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>(
    () =>
      Object.fromEntries(
        getFolderPath(folders, location.folderId).map(({id}) => [id, true]),
      ),
  );
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(location),
    onSuccess: onClose,
  });
  const selectedSpace = spaces.find(({id}) => id === location.spaceId);
  const notice = selectedSpace && getNotice?.(selectedSpace);

  function setExpanded(folderId: string, isExpanded: boolean) {
    setExpansionById(previous => ({...previous, [folderId]: isExpanded}));
  }

  function selectLocation(spaceId: string, folderId: string | null) {
    confirmation.reset();
    setLocation({spaceId, folderId});
    if (folderId) {
      setExpanded(folderId, true);
    }
  }

  const footer = selectedSpace && (
    <View style={styles.footer}>
      {notice ? <Banner message={notice} /> : null}
      {confirmation.error && (
        <Banner
          tone="destructive"
          message={getErrorMessage(confirmation.error)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="New folder"
          onPress={() =>
            promptNewFolder(client, location, folder =>
              selectLocation(folder.spaceId, folder.id),
            )
          }
        />
        <Button
          label={confirmLabel}
          isPending={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        />
      </ButtonRow>
    </View>
  );

  return (
    <OverlayThemeProvider themeName={selectedSpace?.theme}>
      <Sheet title={title} footer={footer} onClose={onClose}>
        {spaces.length === 0 && (
          <EmptyState message="There is no space that you can add notes to." />
        )}
        {spaces.map(space => (
          <Fragment key={space.id}>
            <NavigationRow
              label={getSpaceLabel(space)}
              icon={getSpaceIcon(space)}
              isSelected={space === selectedSpace && location.folderId === null}
              onPress={() => selectLocation(space.id, null)}
            />
            {space === selectedSpace && folders.length > 0 && (
              <View role="list" aria-label="Folders" style={styles.tree}>
                {getFolderRows(folders, id => expansionById[id] ?? false).map(
                  row => (
                    <FolderTreeRow
                      key={row.folder.id}
                      row={row}
                      isSelected={row.folder.id === location.folderId}
                      onPress={() => selectLocation(space.id, row.folder.id)}
                      onToggle={() =>
                        setExpanded(row.folder.id, !row.isExpanded)
                      }
                    />
                  ),
                )}
              </View>
            )}
          </Fragment>
        ))}
      </Sheet>
    </OverlayThemeProvider>
  );
}

const styles = StyleSheet.create({
  tree: {marginStart: spacing.xs},
  footer: {gap: spacing.sm},
});
