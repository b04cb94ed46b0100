import type {TabCoordinator} from './ports';

/** The coordinator of a replica that a single client uses, as on a phone. */
export function createSingleTabCoordinator(): TabCoordinator {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const lastTask = lastTasks.get(lockName) ?? Promise.resolve();
      const result = lastTask.then(task, task);
      lastTasks.set(lockName, result);
      return result;
    },
    blockUnloadUntil: completion => completion,
    postMessage() {},
    subscribe: () => () => {},
  };
}
