import {getErrorMessage} from '../utils/errorMessages';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  return (
    <EmptyState
      message={getErrorMessage(error)}
      action={{label: 'Try again', icon: 'refresh', onPress: () => onRetry()}}
    />
  );
}
