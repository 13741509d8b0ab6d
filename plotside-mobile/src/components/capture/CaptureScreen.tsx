import { getCalendarDay } from '@plotside/core';
import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useId, useState, type ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { entryStrings } from '../../constants/strings/entries';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTargetService } from '../../hooks/useTarget';
import {
  loadCaptureSession,
  type CaptureRequest,
  type CaptureSession,
} from '../../services/capture/capture-session';
import type { CaptureLink } from '../../utils/capture-routes';
import { navigateBack } from '../../utils/navigation';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { MeasurementForm } from './MeasurementForm';
import { NoteForm } from './NoteForm';
import { PhotoForm } from './PhotoForm';
import { SampleForm } from './SampleForm';

function renderForm(session: CaptureSession): ReactElement {
  switch (session.kind) {
    case 'measurement':
      return <MeasurementForm session={session} />;
    case 'note':
      return <NoteForm session={session} />;
    case 'photo':
      return <PhotoForm session={session} />;
    case 'sample':
      return <SampleForm session={session} />;
  }
}

export function CaptureScreen({ link }: { link: CaptureLink }): ReactElement {
  const { trial, getPlot, getTrait } = useOpenTrial();
  const targetService = useTargetService();
  const context = {
    organisation: useOrganisation(),
    trialId: trial.id,
    recorderId: useRecorder().id,
    stickyTrait: useStickyTrait().trait,
    today: getCalendarDay(useAdapters().clock.getTimeMs()),
  };
  // Read once, so that nothing which happens on the map can change the plots of an open form.
  const [request] = useState((): CaptureRequest => {
    if ('entryId' in link) return link;
    const plots = link.plotId
      ? [getPlot(link.plotId)]
      : (targetService.store.getState().target?.plots ?? []);
    return { kind: link.kind, plotIds: plots.flatMap((plot) => plot?.id ?? []) };
  });
  const query = useQuery({
    queryKey: ['capture-session', useId()],
    queryFn: () => loadCaptureSession(context, request),
    staleTime: 'static',
    gcTime: 0,
  });

  const session = query.data;
  const traitId =
    session?.kind === 'measurement'
      ? String(session.draftValues?.traitId ?? session.initialValues.traitId)
      : null;
  if (session && (traitId === null || getTrait(traitId))) return renderForm(session);

  const { noTarget, noEntry, noTraits, unknownTrait } = captureStrings.emptyStates;
  const subjectMessage = 'kind' in link ? noTarget : noEntry;
  const traitMessage = traitId ? unknownTrait : noTraits;
  return (
    <ScreenLayout
      title={'kind' in link ? entryStrings.kinds[link.kind] : trial.name}
      onBack={navigateBack}
    >
      <QueryView query={query}>
        {() => <MessageView icon={SearchX} {...(session ? traitMessage : subjectMessage)} />}
      </QueryView>
    </ScreenLayout>
  );
}
