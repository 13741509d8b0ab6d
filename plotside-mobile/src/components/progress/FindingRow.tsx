import type { FindingKind, PlotFinding, Trait } from '@plotside/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Contrast from 'lucide-react-native/icons/contrast';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import { progressStrings } from '../../constants/strings/progress';
import { scoringStrings } from '../../constants/strings/scoring';
import type { Tone } from '../../constants/tones';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { navigateBack } from '../../utils/navigation';
import { ListRow } from '../ui/ListRow';

const APPEARANCES: Record<FindingKind, { icon: LucideIcon; iconTone: Tone }> = {
  missed: { icon: CircleDashed, iconTone: 'neutral' },
  incomplete: { icon: Contrast, iconTone: 'neutral' },
  flagged: { icon: TriangleAlert, iconTone: 'warning' },
  disputed: { icon: Users, iconTone: 'warning' },
  unscorable: { icon: Ban, iconTone: 'neutral' },
};

function describeFinding(trait: Trait, { kind, plot, observations }: PlotFinding): string {
  const readings = observations.map((observation) =>
    scoringStrings.formatReading(trait, observation),
  );
  switch (kind) {
    case 'missed':
      return commonStrings.formatPlotPosition(plot);
    case 'incomplete':
      return progressStrings.formatSubsamples(observations.length, trait.subsampleCount);
    case 'flagged':
      return `${readings.join(' · ')}\n${captureStrings.formatOutOfRange(trait)}`;
    case 'disputed':
      return observations
        .map(({ recorderName }, index) => `${recorderName}: ${readings[index]}`)
        .join('\n');
    case 'unscorable':
      return observations.map(({ missingReason }) => missingReason).join(', ');
  }
}

/** Goes to the finding's plot on the map. */
export function FindingRow({
  trait,
  finding,
}: {
  trait: Trait;
  finding: PlotFinding;
}): ReactElement {
  const { showPlot } = useMapFocusService();
  return (
    <ListRow
      {...APPEARANCES[finding.kind]}
      title={entryStrings.formatPlotLabel(finding.plot.label)}
      subtitle={describeFinding(trait, finding)}
      onPress={() => {
        showPlot(finding.plot);
        navigateBack();
      }}
    />
  );
}
