import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraft } from './useDraft';
import { useAppServices, useOrganisation } from './useServices';

export interface DiscardPrompt {
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/**
 * Intercepts the back button and gesture while `entryId` has a draft, and yields a question if
 * leaving would lose input. The lock is not intercepted, and keeps the draft.
 */
export function useDiscardPrompt(
  entryId: string,
  hasUnsavedInput: () => boolean,
): DiscardPrompt | null {
  const navigation = useNavigation();
  const { reportError } = useAppServices();
  const { drafts } = useOrganisation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  function discardAndLeave(action: NavigationAction): void {
    setPendingAction(null);
    drafts.discardDraft(entryId).catch(reportError);
    navigation.dispatch(action);
  }

  usePreventRemove(useDraft(entryId, Boolean), ({ data: { action } }) => {
    if (!hasUnsavedInput()) return discardAndLeave(action);
    Keyboard.dismiss();
    setPendingAction(action);
  });

  return (
    pendingAction && {
      confirmDiscard: () => discardAndLeave(pendingAction),
      cancelDiscard: () => setPendingAction(null),
    }
  );
}
