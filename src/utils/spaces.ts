import type {Space} from '@inkleaf/model/entities';
import type {IconName} from '../components/Icon';
import {compareNames} from './comparators';

export function getSpaceLabel(space: Space | undefined): string {
  return space?.type === 'group' ? space.name : 'Personal';
}

export function getSpaceIcon(space: Space): IconName {
  return space.type === 'group' ? 'account-group-outline' : 'account-outline';
}

/** Returns the personal space first, then the groups by name. */
export function sortSpaces(spaces: readonly Space[]): Space[] {
  return [...spaces].sort(
    (first, second) =>
      Number(first.type === 'group') - Number(second.type === 'group') ||
      compareNames(first.name, second.name),
  );
}
