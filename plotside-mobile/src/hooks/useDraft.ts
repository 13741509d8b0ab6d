import { useStore } from 'zustand';
import type { Draft } from '../services/entries/draft.service';
import { useOrganisation } from './useServices';

/** Selects from the signed-in recorder's draft of `entryId`, which may not exist. */
export function useDraft<Slice>(
  entryId: string,
  selector: (draft: Draft | undefined) => Slice,
): Slice {
  return useStore(useOrganisation().drafts.store, ({ drafts }) =>
    selector(drafts.find((draft) => draft.entryId === entryId)),
  );
}
