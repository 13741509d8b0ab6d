import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  createDictationService,
  type DictationService,
  type DictationState,
  type DictationTarget,
} from '../services/capture/dictation.service';
import { useAdapters } from './useAdapters';

/** Dictates into the first render's `target`. Backgrounding or unmounting closes the microphone. */
export function useDictation(target: DictationTarget): DictationService & DictationState {
  const { dictation, lifecycle } = useAdapters();
  const [service] = useState(() => createDictationService(dictation, target));
  useEffect(() => {
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) service.abortListening();
    });
    return () => {
      unsubscribe();
      service.abortListening();
    };
  }, [lifecycle, service]);
  return { ...service, ...useStore(service.store) };
}
