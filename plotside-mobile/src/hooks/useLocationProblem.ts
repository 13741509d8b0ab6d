import { useStore } from 'zustand';
import { commonStrings } from '../constants/strings/common';
import { positionStrings } from '../constants/strings/position';
import { useAdapters } from './useAdapters';
import { usePositionServices } from './useServices';

interface LocationProblem {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Explains why the phone's GPS is unusable. Null if it is usable, or a receiver replaces it. */
export function useLocationProblem(): LocationProblem | null {
  const { lifecycle } = useAdapters();
  const { phoneLocation, position, receiver } = usePositionServices();
  const access = useStore(phoneLocation.store, (state) => state.access);
  const hasReceiver = useStore(receiver.store, (state) => state.isRemembered);
  const isDisconnected = useStore(
    position.store,
    (state) => state.receiverOutage === 'disconnected',
  );
  if (access === 'unknown' || access === 'precise' || (hasReceiver && !isDisconnected)) return null;

  const actions = {
    requestable: { label: positionStrings.allowLocation, onPress: phoneLocation.requestPermission },
    denied: { label: commonStrings.openSettings, onPress: lifecycle.openSettings },
    approximate: { label: commonStrings.openSettings, onPress: lifecycle.openSettings },
    // The app's settings page does not hold the system's location switch.
    off: undefined,
  };
  return { ...positionStrings.locationProblems[access], action: actions[access] };
}
