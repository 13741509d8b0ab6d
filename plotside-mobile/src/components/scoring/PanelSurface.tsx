import { shadows } from '@plotside/core/tokens';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScoringService } from '../../hooks/useScoring';

interface PanelSurfaceProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button. A new identity would take the button from an open sheet. */
  onClose(): void;
  children: ReactNode;
}

/** The sheet under the map that holds the set-up or the scoring panel. */
export function PanelSurface({ label, onClose, children }: PanelSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { recordTouch } = useScoringService();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      }).remove;
    }, [onClose]),
  );
  return (
    <View
      role="region"
      aria-label={label}
      className="gap-1.5 rounded-t-sheet bg-card px-3 pt-2"
      style={{ paddingBottom: insets.bottom + 8, boxShadow: shadows.floating }}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        recordTouch(nativeEvent.timestamp);
        return false;
      }}
    >
      {children}
    </View>
  );
}
