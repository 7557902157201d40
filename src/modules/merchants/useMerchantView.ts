import { useState } from "react";

import type { MerchantCategory } from "../../domain/merchants/useMerchants";
import type { MerchantSelection } from "./components/MerchantSheet";

interface MerchantViewState {
  showsMap: boolean;
  category?: MerchantCategory;
  search: string;
  selection: MerchantSelection | null;
  /** The merchant of the route's parameters. It counts as selected until the selection changes. */
  linkedMerchantId?: string;
}

const NO_SELECTION = { selection: null, linkedMerchantId: undefined };

/** The view, filters and selection of the Merchant Map, with the transitions between them. */
export function useMerchantView(linkedMerchantId: string | undefined) {
  const [state, setState] = useState<MerchantViewState>({
    showsMap: true,
    search: "",
    selection: null,
    linkedMerchantId,
  });

  function updateState(changes: Partial<MerchantViewState>) {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  return {
    ...state,
    toggleView: () => updateState({ showsMap: !state.showsMap }),
    setSearch: (search: string) => updateState({ search }),
    setCategory: (category?: MerchantCategory) => updateState({ ...NO_SELECTION, category }),
    clearFilters: () => updateState({ search: "", category: undefined }),
    setSelection: (selection: MerchantSelection | null) =>
      updateState({ ...NO_SELECTION, selection, ...(selection && { showsMap: true }) }),
  };
}
