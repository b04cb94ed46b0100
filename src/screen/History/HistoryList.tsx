import type {
  ConflictEntry,
  HistoryVersion,
} from '@inkleaf/model/historyProtocol';
import type {ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {spacing} from '../../utils/metrics';
import {ConflictCard} from './ConflictCard';
import type {NoteHistory} from './historyQueries';
import {VersionRow} from './VersionRow';

interface HistoryListProps {
  history: NoteHistory;
  footer: ReactElement | null;
  onSelectVersion(version: number): void;
}

export function HistoryList({
  history,
  footer,
  onSelectVersion,
}: HistoryListProps) {
  const sections = [
    {key: 'Conflict copies', data: history.conflicts},
    {key: 'Versions', data: history.versions},
  ];
  return (
    <SectionList<ConflictEntry | HistoryVersion>
      sections={sections.filter(({data}) => data.length > 0)}
      keyExtractor={item => ('copies' in item ? item.id : String(item.version))}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({section}) => (
        <Text
          role="heading"
          variant="captionLabel"
          color="textSecondary"
          style={styles.heading}>
          {section.key}
        </Text>
      )}
      renderItem={({item}) =>
        'copies' in item ? (
          <ConflictCard entry={item} history={history} />
        ) : (
          <VersionRow
            version={item}
            history={history}
            onPress={() => onSelectVersion(item.version)}
          />
        )
      }
      ListFooterComponent={footer}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list clips its content, and a row's highlight extends past the panel's padding.
  list: {flex: 1, marginHorizontal: -spacing.sm},
  content: {paddingHorizontal: spacing.sm},
  heading: {marginTop: spacing.sm, marginBottom: 2},
});
