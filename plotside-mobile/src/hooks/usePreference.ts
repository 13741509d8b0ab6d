import { useSyncExternalStore } from 'react';
import type { Preference } from '../services/preference.service';
import { useOrganisation } from './useServices';

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useOrganisation();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.getValue(preference));
  return [value, (nextValue) => void preferences.setValue(preference, nextValue)];
}
