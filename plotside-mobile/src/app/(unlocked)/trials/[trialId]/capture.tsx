import { entryKindSchema } from '@plotside/core';
import type { ReactElement } from 'react';
import { CaptureScreen } from '../../../../components/capture/CaptureScreen';
import { useRouteParams } from '../../../../hooks/useRouteParams';

export default function CaptureRoute(): ReactElement {
  const { kind, plotId, entryId } = useRouteParams<{
    kind?: string;
    plotId?: string;
    entryId?: string;
  }>();
  const link = entryId ? { entryId } : { kind: entryKindSchema.catch('note').parse(kind), plotId };
  return <CaptureScreen key={JSON.stringify(link)} link={link} />;
}
