import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RecorderProvider, useOrganisation } from '../../hooks/useServices';
import { TypingListenerContext } from '../ui/TextField';

/** Renders `children` only while a recorder is signed in, and reports their activity. */
export function SessionLayout({ children }: { children: ReactNode }): ReactElement | null {
  const { session } = useOrganisation();
  const recorder = useStore(session.store, (state) => state.recorder);
  if (!recorder) return null;

  function observeTouch(): false {
    session.recordActivity();
    return false;
  }

  return (
    <RecorderProvider key={recorder.id} value={recorder}>
      <TypingListenerContext value={session.recordActivity}>
        <View className="flex-1" onStartShouldSetResponderCapture={observeTouch}>
          {children}
        </View>
      </TypingListenerContext>
    </RecorderProvider>
  );
}
