import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {showErrorToast} from '../../components/overlay/toast';
import {Skeleton} from '../../components/Skeleton';
import {useNote} from '../Note/NoteContext';
import {HistoryList} from './HistoryList';
import {useHistoryQuery} from './historyQueries';
import {VersionDetail} from './VersionDetail';

/** Lists the history, or shows the version whose number is the route's `itemId`. */
export default function HistoryPanel() {
  const {route} = useNote();
  const {
    data: history,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useHistoryQuery();
  // A version's number grows while its edit session continues.
  const selectedVersion = history?.versions
    .filter(({version}) => version >= Number(route.params.itemId))
    .at(-1);
  // The diff needs the version before the selected one.
  const needsNextPage =
    hasNextPage && selectedVersion === history?.versions.at(-1);
  const shouldFetchNextPage = needsNextPage && !isFetching && !error;
  // Depends on `history`, since a page can arrive before any render with `isFetching`.
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage();
    }
  }, [shouldFetchNextPage, fetchNextPage, history]);

  if (!history || needsNextPage) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }
  if (selectedVersion) {
    return (
      <VersionDetail
        key={route.params.itemId}
        version={selectedVersion}
        history={history}
        onBack={() => route.setParams({itemId: undefined})}
      />
    );
  }
  return (
    <HistoryList
      history={history}
      onSelectVersion={version => route.setParams({itemId: String(version)})}
      footer={
        hasNextPage ? (
          <Button
            variant="text"
            label="Show older versions"
            isPending={isFetchingNextPage}
            onPress={() =>
              fetchNextPage({throwOnError: true}).catch(showErrorToast)
            }
          />
        ) : null
      }
    />
  );
}
