import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';

interface NextPageButtonProps {
  label: string;
  query: Pick<
    UseInfiniteQueryResult,
    'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
  >;
}

/** Ends a paged list. Draws nothing after its last page. */
export function NextPageButton({ label, query }: NextPageButtonProps) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="outline"
      className="mt-4"
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
