import {useSelector} from 'react-redux';
import {selectServerUrl} from '../core/preferences.slice';
import {usePlatform} from './usePlatform';

/** Returns the server's address, without a trailing slash. */
export function useServerUrl(): string {
  const {defaultUrl} = usePlatform().server;
  return useSelector(selectServerUrl) ?? defaultUrl;
}
