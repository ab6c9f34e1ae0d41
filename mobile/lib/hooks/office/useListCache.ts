import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Shows a change in a loaded list at once, then has the list read again. */
export function useListCache<Row extends { id: string }>(queryKey: QueryKey) {
  const queries = useQueryClient();
  const replace = (id: string, rows: Row[]) => {
    queries.setQueryData<Row[]>(
      queryKey,
      (held) => held && [...held.filter((row) => row.id !== id), ...rows]
    );
    void queries.invalidateQueries({ queryKey });
  };
  return {
    put: (row: Row) => replace(row.id, [row]),
    drop: (id: string) => replace(id, []),
  };
}
