import type {HistoryVersion} from '@inkleaf/model/historyProtocol';
import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import {DiffLineRow} from './DiffLineRow';
import {diffVersions, getChangedLines} from './diffVersions';
import {useVersionQuery, type NoteHistory} from './historyQueries';
import type {RestorableContent} from './restoreContent';
import {useRestore} from './useRestore';
import {VersionRow} from './VersionRow';

interface VersionDetailProps {
  version: HistoryVersion;
  history: NoteHistory;
  onBack(): void;
}

interface VersionTextProps {
  content: RestorableContent;
  previousContent: RestorableContent | undefined;
}

const MODE_OPTIONS = [
  {value: 'changes', label: 'Changes'},
  {value: 'fullText', label: 'Full text'},
] as const;

function VersionText({content, previousContent}: VersionTextProps) {
  const [mode, setMode] = useState<'changes' | 'fullText'>('changes');
  const lines = useMemo(
    () =>
      previousContent && mode === 'changes'
        ? getChangedLines(diffVersions(previousContent, content))
        : diffVersions(content, content),
    [content, previousContent, mode],
  );
  return (
    <>
      {previousContent && (
        <SegmentedControl
          label="Show"
          options={MODE_OPTIONS}
          value={mode}
          onChange={nextMode => setMode(nextMode)}
        />
      )}
      <FlatList
        key={mode}
        role="region"
        aria-label="Text of this version"
        tabIndex={0}
        data={lines}
        initialNumToRender={30}
        renderItem={({item}) => <DiffLineRow line={item} />}
        ListEmptyComponent={
          <EmptyState message="The text is the same as in the version before." />
        }
        style={styles.lines}
      />
    </>
  );
}

export function VersionDetail({version, history, onBack}: VersionDetailProps) {
  const {route, isReadOnly} = useNote();
  const restoreNote = useRestore();
  const versionIndex = history.versions.indexOf(version);
  const query = useVersionQuery(
    version.version,
    history.versions[versionIndex + 1]?.version,
  );

  async function restoreVersion(content: RestorableContent) {
    await restoreNote('Version restored', () => content);
    route.setParams({panel: undefined, itemId: undefined});
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label="All versions"
          size={22}
          onPress={onBack}
        />
        <View style={styles.summary}>
          <VersionRow version={version} history={history} />
        </View>
      </View>
      <QueryContent query={query}>
        {contents => (
          <>
            <VersionText {...contents} />
            {versionIndex > 0 && !isReadOnly && (
              <Button
                icon="history"
                label="Restore this version"
                onPress={() => restoreVersion(contents.content)}
              />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: -spacing.gutter,
    gap: spacing.sm,
  },
  summary: {flex: 1},
  lines: {flex: 1, marginVertical: spacing.sm},
});
