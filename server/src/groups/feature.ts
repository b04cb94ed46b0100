import type {ServerFeature} from '../core/feature';
import {registerGroupRoutes} from './groupRoutes';
import {registerMemberRoutes} from './memberRoutes';

export const groupsFeature: ServerFeature = {
  registerFeature(server, context) {
    registerGroupRoutes(server, context);
    registerMemberRoutes(server, context);
  },
};
