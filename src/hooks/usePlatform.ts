import type {PlatformServices} from '../platform/PlatformServices';
import {createRequiredContext} from '../core/createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
