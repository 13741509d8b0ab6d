import {
  formatTimestamp,
  idSchema,
  MAX_TRIAL_BODY_BYTES,
  parseCursor,
  parseInput,
  publishTrialRequestSchema,
  trialSyncQuerySchema,
  type PublishTrialResponse,
  type TrialSyncPage,
} from '@plotside/core';
import { planTrialPublication } from '@plotside/core/layout';
import {
  authenticateAdmin,
  authenticateDevice,
  getTrial,
  parseBody,
  type Route,
  type RouteContext,
} from '../route.ts';

function publishTrial(context: RouteContext, pathId: string): PublishTrialResponse {
  const organisation = authenticateAdmin(context);
  const id = parseInput(idSchema, pathId, 'id');
  const previous = organisation.trials.get(id);
  const { trial, plots, traits, warnings } = planTrialPublication({
    orgId: organisation.id,
    trialId: id,
    request: parseBody(publishTrialRequestSchema, context),
    previous,
  });
  organisation.trials.set(id, {
    entryChanges: [],
    tiles: new Map(),
    ...previous,
    trial: {
      ...trial,
      basemap: previous?.trial.basemap,
      updatedAt: formatTimestamp(context.nowMs),
    },
    plots,
    traits,
    references: {
      plotIds: new Set(plots.map((plot) => plot.id)),
      traitTypes: new Map(traits.map((trait) => [trait.id, trait.type])),
    },
    sequence: ++organisation.trialSequence,
  });
  return { id, plotCount: trial.plotCount, warnings };
}

function getSyncPage(context: RouteContext): TrialSyncPage {
  const { device, organisation } = authenticateDevice(context);
  const { since, unsentEntryCount } = parseInput(trialSyncQuerySchema, context.query);
  const sinceSequence = parseCursor('since', since);
  device.unsentEntryCount = unsentEntryCount ?? device.unsentEntryCount;
  const changedTrials = [...organisation.trials.values()].filter(
    ({ sequence }) => sequence > sinceSequence,
  );
  return {
    trials: changedTrials.map(({ trial }) => trial),
    plots: changedTrials.flatMap(({ plots }) => plots),
    traits: changedTrials.flatMap(({ traits }) => traits),
    members: [...organisation.members.values()],
    serverEpoch: context.state.serverEpoch,
    cursor: String(organisation.trialSequence),
    hasMore: false,
  };
}

export const TRIAL_ROUTES: Route[] = [
  { method: 'GET', path: '/sync/trials', handle: getSyncPage },
  {
    method: 'PUT',
    path: '/admin/trials/{id}',
    maxBodyBytes: MAX_TRIAL_BODY_BYTES,
    handle: publishTrial,
  },
  {
    method: 'GET',
    path: '/admin/trials',
    handle: (context) => ({
      trials: Array.from(authenticateAdmin(context).trials.values(), ({ trial }) => trial),
    }),
  },
  {
    method: 'GET',
    path: '/admin/trials/{id}',
    handle(context, id) {
      const { trial, plots, traits } = getTrial(authenticateAdmin(context), id);
      return { trial, plots, traits };
    },
  },
];
