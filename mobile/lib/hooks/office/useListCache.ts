import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Shows a change in a loaded list at once, and then refetches the list. */
export function useListCache<Row extends { id: string }>(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const refetch = () => void queryClient.invalidateQueries({ queryKey });
  const replace = (id: string, rows: Row[]) => {
    queryClient.setQueryData<Row[]>(
      queryKey,
      (cached) => cached && [...cached.filter((row) => row.id !== id), ...rows]
    );
    refetch();
  };
  return {
    /** For a call that failed, since it may be only the reply that was lost. */
    refetchAndThrow: (error: unknown): never => {
      refetch();
      throw error;
    },
    upsert: (row: Row) => replace(row.id, [row]),
    remove: (id: string) => replace(id, []),
  };
}
