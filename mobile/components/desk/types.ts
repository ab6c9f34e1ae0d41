import type { BulkAction } from '@/lib/desk/bulkActions';
import type { OfficeList } from '@/lib/hooks/desk/useOfficeList';

export interface ListProps {
  list: OfficeList;
}

export interface PageProps extends ListProps {
  onAsk: (action: BulkAction) => void;
}

/** What the keys do that work anywhere on the list's screen. */
export interface ListKeys {
  onSearch: () => void;
  onRows: () => void;
  onEscape: (isSearching: boolean) => void;
}
