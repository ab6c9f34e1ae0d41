import { t } from 'i18next';

/** What stands in for a filter's attempts. */
export const emptyWordsOf = (queue: 'flagged' | undefined) => ({
  offlineMessage: t('office.incoming.offline'),
  emptyMessage: t(queue ? 'incoming.noneFlagged' : 'office.incoming.empty'),
  emptyDetail: t(
    queue ? 'incoming.noneFlaggedDetail' : 'office.incoming.emptyDetail'
  ),
});
