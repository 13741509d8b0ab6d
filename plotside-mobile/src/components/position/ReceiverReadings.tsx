import { formatAccuracy, getFixMode, type ReceiverReport } from '@plotside/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { positionStrings, receiverStrings } from '../../constants/strings/position';
import { usePositionServices } from '../../hooks/useServices';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';

interface Reading {
  label: string;
  formatValue(report: ReceiverReport): string | null;
}

const READINGS: Reading[] = [
  {
    label: receiverStrings.fixQuality,
    formatValue({ fixQuality, lat }) {
      const fixMode = lat === null ? null : getFixMode(fixQuality);
      return fixMode ? receiverStrings.fixModes[fixMode] : receiverStrings.noFix;
    },
  },
  {
    label: receiverStrings.accuracy,
    formatValue({ accuracyM, isAccuracyEstimated }) {
      if (accuracyM === null) return null;
      const text = formatAccuracy(accuracyM);
      return isAccuracyEstimated ? positionStrings.formatEstimate(text) : text;
    },
  },
  {
    label: receiverStrings.satellites,
    formatValue: ({ satelliteCount }) => satelliteCount?.toString() ?? null,
  },
  {
    label: receiverStrings.correctionAge,
    formatValue: ({ correctionAgeS }) =>
      correctionAgeS === null ? null : receiverStrings.formatSeconds(correctionAgeS),
  },
];

function ReadingRow({ label, formatValue }: Reading): ReactElement {
  const { receiver } = usePositionServices();
  const value = useStore(receiver.store, ({ report }) => report && formatValue(report));
  return (
    <View
      accessible
      className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3 px-card py-3"
    >
      <AppText tone="secondary">{label}</AppText>
      <AppText weight={value ? 'bold' : 'regular'} tone={value ? 'primary' : 'tertiary'}>
        {value ?? receiverStrings.notReported}
      </AppText>
    </View>
  );
}

export function ReceiverReadings(): ReactElement {
  const { receiver } = usePositionServices();
  const hasFix = useStore(receiver.store, ({ fix }) => fix !== null);
  const isEstimated = useStore(receiver.store, ({ report }) => report?.isAccuracyEstimated);
  return (
    <>
      <RowGroup>
        {READINGS.map((reading) => (
          <ReadingRow key={reading.label} {...reading} />
        ))}
      </RowGroup>
      {!hasFix && <Notice tone="warning" {...receiverStrings.problems['no-fix']} />}
      {isEstimated && <Notice tone="neutral" {...receiverStrings.estimateExplanation} />}
    </>
  );
}
