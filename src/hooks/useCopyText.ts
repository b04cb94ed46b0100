import {showErrorToast, showToast} from '../components/overlay/toast';
import {usePlatform} from './usePlatform';

/** Returns a function that copies `text` and shows `message`, or the error, as a toast. */
export function useCopyText() {
  const {clipboard} = usePlatform();
  return (text: string, message: string) =>
    clipboard
      .copyText(text)
      .then(() => showToast({type: 'success', message}), showErrorToast);
}
