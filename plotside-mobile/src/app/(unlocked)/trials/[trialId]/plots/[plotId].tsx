import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlotDetailScreen } from '../../../../../components/plots/PlotDetailScreen';

export default function PlotDetailRoute(): ReactElement {
  const { plotId } = useLocalSearchParams<{ plotId: string }>();
  return <PlotDetailScreen key={plotId} plotId={plotId} />;
}
