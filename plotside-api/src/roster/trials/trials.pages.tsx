import { formatCount, formatInteger, type Trial } from '@plotside/core';
import { Sprout } from 'lucide';
import type { VNode } from 'preact';
import { createPath } from '../http/paths.ts';
import { FactList, MessageCard, Panel } from '../ui/content.tsx';
import { formatAge, formatTime, joinDetails } from '../ui/format.ts';
import { PageLayout, SECTIONS } from '../ui/layout.tsx';
import type { EntryTotal, TraitProgress } from './progress.service.ts';

const ANY_TRAIT_LABEL = 'Any trait';

export interface TrialOverview {
  trial: Trial;
  recordedPlotCount: number;
  /** Changes whenever a picture of the trial can, so that browsers may cache the pictures. */
  pictureVersion: string;
}

function describeTrial({ season, crop, archived }: Trial): string {
  return joinDetails(season, crop, archived && 'Archived');
}

function LayoutPicture({
  trial,
  pictureVersion,
  traitId,
  description,
}: TrialOverview & { traitId?: string; description: string }): VNode {
  const query = new URLSearchParams({ version: pictureVersion, ...(traitId && { traitId }) });
  return (
    <img
      class="layout-picture"
      src={`${createPath('trials', trial.id, 'layout.svg')}?${query}`}
      alt={description}
      loading="lazy"
    />
  );
}

function PlotProgress({
  label,
  recordedPlotCount,
  plotCount,
}: {
  label: string;
  recordedPlotCount: number;
  plotCount: number;
}): VNode {
  return (
    <span class="row-body">
      <strong>{label}</strong>{' '}
      <small>
        {formatInteger(recordedPlotCount)} of {formatCount(plotCount, 'plot')}
      </small>
      <progress value={recordedPlotCount} max={plotCount} aria-hidden="true" />
    </span>
  );
}

function TrialCard(overview: TrialOverview): VNode {
  const { trial, recordedPlotCount } = overview;
  return (
    <li>
      <a class="surface stack trial-card" href={createPath('trials', trial.id)}>
        <LayoutPicture {...overview} description="" />
        <div>
          <h2>{trial.name}</h2>
          <small>{describeTrial(trial)}</small>
        </div>
        <PlotProgress
          label="Recorded"
          recordedPlotCount={recordedPlotCount}
          plotCount={trial.plotCount}
        />
      </a>
    </li>
  );
}

interface TrialListPageProps {
  overviews: TrialOverview[];
  pageNumber: number;
  pageCount: number;
}

export function TrialListPage({ overviews, pageNumber, pageCount }: TrialListPageProps): VNode {
  return (
    <PageLayout
      section="trials"
      title="Trials"
      subtitle="Recording progress, from the entries that phones have sent."
    >
      {overviews.length === 0 ? (
        <MessageCard
          icon={Sprout}
          title="No trials yet"
          text="Publish a trial from your desktop tool with an API key. It then appears here and on every approved phone."
        />
      ) : (
        <ul class="trial-grid">
          {overviews.map((overview) => (
            <TrialCard {...overview} />
          ))}
        </ul>
      )}
      {pageCount > 1 && (
        <nav class="pagination" aria-label="Pages">
          {pageNumber > 1 && (
            <a class="button secondary" href={`?page=${pageNumber - 1}`}>
              Previous
            </a>
          )}
          <span>
            Page {pageNumber} of {pageCount}
          </span>
          {pageNumber < pageCount && (
            <a class="button secondary" href={`?page=${pageNumber + 1}`}>
              Next
            </a>
          )}
        </nav>
      )}
    </PageLayout>
  );
}

interface TrialPageProps {
  overview: TrialOverview;
  traits: TraitProgress[];
  entryTotals: EntryTotal[];
  selectedTraitId?: string;
}

export function TrialPage({
  overview,
  traits,
  entryTotals,
  selectedTraitId,
}: TrialPageProps): VNode {
  const { trial, recordedPlotCount } = overview;
  const trialPath = createPath('trials', trial.id);
  const anyTrait = { id: undefined, name: ANY_TRAIT_LABEL, recordedPlotCount };
  const selectedTrait = traits.find(({ id }) => id === selectedTraitId) ?? anyTrait;
  const entryCounts = entryTotals
    .toSorted((left, right) => left.kind.localeCompare(right.kind))
    .map(({ kind, entryCount }) => <li>{formatCount(entryCount, kind)}</li>);
  const lastReceivedAt = entryTotals[0]?.lastReceivedAt;
  return (
    <PageLayout
      section="trials"
      title={trial.name}
      subtitle={describeTrial(trial)}
      backPath={SECTIONS.trials.path}
    >
      <div class="trial-columns">
        <Panel title={selectedTrait.name}>
          <LayoutPicture
            {...overview}
            traitId={selectedTrait.id}
            description={`The layout, with ${formatCount(selectedTrait.recordedPlotCount, 'recorded plot')} marked`}
          />
          <ul class="legend">
            <li class="recorded">Recorded</li>
            <li class="unrecorded">Not yet</li>
            <li>North is up</li>
          </ul>
        </Panel>
        <ul class="surface rows" aria-label="Progress by trait">
          {[anyTrait, ...traits].map((trait) => (
            <li>
              <a
                class="row"
                href={trait.id ? `${trialPath}?traitId=${encodeURIComponent(trait.id)}` : trialPath}
                aria-current={trait === selectedTrait || undefined}
              >
                <PlotProgress
                  label={trait.name}
                  recordedPlotCount={trait.recordedPlotCount}
                  plotCount={trial.plotCount}
                />
              </a>
            </li>
          ))}
        </ul>
      </div>
      <Panel>
        <FactList
          facts={{
            Entries: entryCounts.length > 0 ? <ul>{entryCounts}</ul> : 'None yet',
            'Last received': lastReceivedAt && formatAge(lastReceivedAt),
            Published: formatTime(trial.updatedAt),
            'Base map': trial.basemap ? 'Uploaded' : 'None',
            'Trial ID': trial.id,
          }}
        />
      </Panel>
    </PageLayout>
  );
}
