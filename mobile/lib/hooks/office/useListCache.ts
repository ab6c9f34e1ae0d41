import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Shows a change in a loaded list at once, and then refetches the list. */
export function useListCache<Row extends { id: string }>(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const replace = (id: string, rows: Row[]) => {
    queryClient.setQueryData<Row[]>(
      queryKey,
      (cached) => cached && [...cached.filter((row) => row.id !== id), ...rows]
    );
    void queryClient.invalidateQueries({ queryKey });
  };
  return {
    upsert: (row: Row) => replace(row.id, [row]),
    remove: (id: string) => replace(id, []),
  };
}
