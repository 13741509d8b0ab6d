import type { Plot, WrongPlotWarning } from '@plotside/core';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { positionStrings } from '../../constants/strings/position';
import { useTrialPosition, useTrialPositionService } from '../../hooks/useTrialPosition';
import { Notice } from '../ui/Notice';

interface WrongPlotNoticeProps {
  targetPlot: Plot;
  onSwitchPlot(plot: Plot): void;
}

function describeWarning(warning: WrongPlotWarning | null): { message?: string; plot?: Plot } {
  if (!warning) return {};
  return warning.kind === 'distant'
    ? { message: positionStrings.formatTargetDistance(warning.distanceM) }
    : { message: positionStrings.formatStandingIn(warning.plot.label), plot: warning.plot };
}

export function WrongPlotNotice({
  targetPlot,
  onSwitchPlot,
}: WrongPlotNoticeProps): ReactElement | null {
  const { checkTargetPlot } = useTrialPositionService();
  const { message, plot } = useTrialPosition(
    useShallow(() => describeWarning(checkTargetPlot(targetPlot))),
  );
  if (!message) return null;
  const action = plot && { label: positionStrings.switchPlot, onPress: () => onSwitchPlot(plot) };
  return <Notice tone="warning" message={message} action={action} />;
}
