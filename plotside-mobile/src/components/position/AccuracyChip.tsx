import { router } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { positionStrings } from '../../constants/strings/position';
import { usePositionServices } from '../../hooks/useServices';
import { useTrialPositionService } from '../../hooks/useTrialPosition';
import type { PositionState } from '../../services/position/position.service';
import { describeAccuracy } from './accuracy-description';
import { MapChip } from './MapChip';

const APPEARANCES = {
  external: { icon: Satellite, tone: 'brand' },
  phone: { icon: Smartphone, tone: 'neutral' },
  degraded: { icon: TriangleAlert, tone: 'warning' },
  searching: { icon: Locate, tone: 'neutral' },
  off: { icon: LocateOff, tone: 'neutral' },
} as const;

export function AccuracyChip(): ReactElement {
  const { trialId } = useTrialPositionService();
  const { position, phoneLocation } = usePositionServices();
  const locationAccess = useStore(phoneLocation.store, (state) => state.access);
  const { status, label, warning } = useStore(
    position.store,
    useShallow((state: PositionState) => describeAccuracy(state, locationAccess)),
  );
  return (
    <MapChip
      {...APPEARANCES[status]}
      label={label}
      warning={warning}
      accessibilityHint={positionStrings.chipHint}
      onPress={() => router.navigate({ pathname: '/receiver', params: { trialId } })}
    />
  );
}
