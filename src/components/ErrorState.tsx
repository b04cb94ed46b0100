import {usePlatform} from '../hooks/usePlatform';
import {getErrorMessage} from '../utils/errorMessages';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const platform = usePlatform();

  function retryLoading() {
    platform.reloadAfterImportError(error);
    onRetry();
  }

  return (
    <EmptyState
      message={getErrorMessage(error)}
      action={{label: 'Try again', icon: 'refresh', onPress: retryLoading}}
    />
  );
}
