import { t } from 'i18next';

/** Names a client or a user by id, from the lists that have loaded. */
export const nameIn =
  (...lists: ({ id: string; name: string }[] | undefined)[]) =>
  (id: string) =>
    lists.flatMap((list) => list ?? []).find((it) => it.id === id)?.name ??
    t('merging.unknownName');
