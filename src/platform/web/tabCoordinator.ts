import type {TabCoordinator} from '@inkleaf/sync/ports';
import {blockUnloadUntil} from './blockUnloadUntil';

export function openTabCoordinator(channelName: string): TabCoordinator {
  const channel = new BroadcastChannel(`inkleaf.${channelName}`);
  return {
    runExclusive: async (lockName, task) =>
      await navigator.locks.request(`${channel.name}.${lockName}`, () =>
        task(),
      ),
    blockUnloadUntil,
    postMessage: message => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>) =>
        listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
