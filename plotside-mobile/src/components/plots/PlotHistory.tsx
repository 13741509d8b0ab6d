import type { Plot, Revision } from '@plotside/core';
import { useQuery } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { plotStrings } from '../../constants/strings/plots';
import type { EntryChangeHandler } from '../../hooks/useEntryChange';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { MessageView } from '../ui/MessageView';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { RowList } from '../ui/RowList';
import { SectionLabel } from '../ui/SectionLabel';
import { EntryActionSheet } from './EntryActionSheet';
import { HistoryRow } from './HistoryRow';
import { PhotoViewer } from './PhotoViewer';
import { PlotAttributes } from './PlotAttributes';

export function PlotHistory({
  plot,
  onChange,
}: {
  plot: Plot;
  onChange: EntryChangeHandler;
}): ReactElement {
  const recorder = useRecorder();
  const query = useQuery(useOrganisation().entries.getPlotHistoryQuery(plot.trialId, plot.id));
  const [selectedRevision, setSelectedRevision] = useState<Revision | null>(null);
  const [openPhoto, setOpenPhoto] = useState<{ mediaId: string; caption?: string } | null>(null);
  const entries = query.data ?? [];
  return (
    <>
      <RowList
        items={entries}
        getKey={({ revision }) => revision.id}
        header={
          <>
            {plot.archived && <Notice tone="neutral" message={plotStrings.archivedPlot} />}
            <PlotAttributes plot={plot} />
            {entries.length > 0 && (
              <SectionLabel>{`${plotStrings.history} · ${commonStrings.formatEntryCount(entries.length)}`}</SectionLabel>
            )}
          </>
        }
        empty={
          <QueryView query={query}>
            {() => (
              <MessageView
                icon={ClipboardList}
                title={plotStrings.noEntriesTitle}
                reason={plotStrings.noEntriesReason}
              />
            )}
          </QueryView>
        }
        renderRow={(entry) => (
          <HistoryRow
            entry={entry}
            onOpenPhoto={(mediaId) => setOpenPhoto({ mediaId, caption: entry.revision.text })}
            onOpenActions={
              entry.revision.recorderId === recorder.id
                ? () => setSelectedRevision(entry.revision)
                : undefined
            }
          />
        )}
      />
      {selectedRevision && (
        <EntryActionSheet
          plot={plot}
          revision={selectedRevision}
          onChange={onChange}
          onClose={() => setSelectedRevision(null)}
        />
      )}
      {openPhoto && <PhotoViewer {...openPhoto} onClose={() => setOpenPhoto(null)} />}
    </>
  );
}
