import type { ReactElement } from 'react';
import { recorderStrings } from '../../constants/strings/recorders';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import type { Recorder } from '../../services/device/recorder.service';
import { ListRow } from '../ui/ListRow';
import { InitialsCircle } from './InitialsCircle';

function describeRecorder(recorder: Recorder, lockSeconds: number): string {
  if (!recorder.isActive) return recorderStrings.inactive;
  if (lockSeconds > 0) return recorderStrings.formatLocked(lockSeconds);
  return recorder.isHolder ? recorderStrings.holder : recorderStrings.recorder;
}

interface RecorderRowProps {
  recorder: Recorder;
  /** Defaults to the recorder's role or state. */
  subtitle?: string;
  onPress?(): void;
}

export function RecorderRow({ recorder, subtitle, onPress }: RecorderRowProps): ReactElement {
  const lockSeconds = useRemainingSeconds(recorder.lockedUntilMs);
  return (
    <ListRow
      leading={<InitialsCircle name={recorder.displayName} />}
      title={recorder.displayName}
      subtitle={subtitle ?? describeRecorder(recorder, lockSeconds)}
      onPress={onPress}
    />
  );
}
