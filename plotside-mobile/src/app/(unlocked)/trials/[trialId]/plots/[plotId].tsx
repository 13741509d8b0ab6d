import type { ReactElement } from 'react';
import { PlotDetailScreen } from '../../../../../components/plots/PlotDetailScreen';
import { useRouteParams } from '../../../../../hooks/useRouteParams';

export default function PlotDetailRoute(): ReactElement {
  const { plotId } = useRouteParams<{ plotId: string }>();
  return <PlotDetailScreen key={plotId} plotId={plotId} />;
}
