import type {ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {registerCommentRoutes} from './routes';
import {COMMENT_COLUMNS, commentsMigration} from './tables';

export const commentsFeature: ServerFeature = {
  migrations: {'045_comments': commentsMigration},
  registerFeature(server, context) {
    registerCommentRoutes(server, context);
    registerFeedCollection(
      context,
      'comments',
      'note',
      (transaction, isInPage) =>
        transaction
          .selectFrom('comments')
          .select(COMMENT_COLUMNS)
          .where(isInPage)
          .execute(),
    );
  },
};
