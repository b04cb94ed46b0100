import type {EditBase} from '@inkleaf/model/ops';

/** A version of another epoch means nothing in `epoch`. Version 0 treats every write as unseen. */
export function translateToEpoch<Base extends EditBase>(
  base: Base,
  epoch: string | undefined,
): Base {
  return (base.epoch ?? epoch) === epoch
    ? base
    : {...base, epoch, baseVersion: 0};
}
