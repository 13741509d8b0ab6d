import type { Position, SampleStatus } from '@plotside/core';
import { JPEG_FORMAT } from '../../media/media.service.ts';
import type { Resource } from '../brapi-response.ts';
import type { EntrySlice, PlotRecord } from '../entry-queries.ts';
import { getVariableDbId, joinDbId } from './identifiers.ts';
import { toSeason } from './studies.ts';

function toPointFeature(position: Position | undefined): Resource | undefined {
  if (!position) return undefined;
  const geometry = { type: 'Point', coordinates: [position.lon, position.lat] };
  return { type: 'Feature', geometry };
}

export function getObservationDbId({ entry, plot }: PlotRecord): string {
  return joinDbId(entry.id, plot.id);
}

export function getVariableName({ study, entry }: PlotRecord): string | null {
  return study.traits.get(entry.traitId ?? '')?.variableName ?? null;
}

export function toObservation(record: PlotRecord): Resource {
  const { study, entry, plot, plotCount } = record;
  const { traitId = '' } = entry;
  return {
    observationDbId: getObservationDbId(record),
    studyDbId: study.trial.id,
    season: toSeason(study.trial.season),
    observationUnitDbId: plot.id,
    observationUnitName: plot.label,
    observationVariableDbId: getVariableDbId(study.trial, traitId),
    observationVariableName: getVariableName(record),
    value: entry.value?.toString() ?? null,
    observationTimeStamp: entry.recordedAt,
    collector: entry.recorderName,
    geoCoordinates: toPointFeature(entry.position),
    additionalInfo: {
      subsampleNumber: entry.subsampleNumber ?? 1,
      missingReason: entry.missingReason ?? null,
      outOfRange: entry.outOfRange,
      entryId: entry.id,
      revision: entry.revision,
      plotCount,
      accuracyM: entry.position?.accuracyM,
      text: entry.text,
    },
  };
}

export function toImage({ study, entry, plot, mediaId }: PlotRecord, origin: string): Resource {
  return {
    imageDbId: joinDbId(entry.id, plot.id, mediaId),
    imageName: `${plot.label} ${entry.recordedAt}`,
    imageFileName: `${mediaId}.jpg`,
    imageURL: `${origin}/admin/media/${mediaId}`,
    mimeType: JPEG_FORMAT.contentType,
    imageTimeStamp: entry.recordedAt,
    imageLocation: toPointFeature(entry.position),
    description: entry.text ?? null,
    observationUnitDbId: plot.id,
    additionalInfo: {
      studyDbId: study.trial.id,
      observationUnitName: plot.label,
      collector: entry.recorderName,
      entryId: entry.id,
    },
  };
}

/** A sample from several plots is one composite bag, so it belongs to no single unit. */
export function toSample(
  { study: { trial }, entry, plots }: EntrySlice,
  officeStatus: SampleStatus | undefined,
): Resource {
  const { sample } = entry;
  return {
    sampleDbId: entry.id,
    sampleName: sample?.sampleCode,
    sampleBarcode: sample?.sampleCode,
    sampleType: sample?.sampleType,
    sampleDescription: entry.text ?? null,
    sampleTimestamp: entry.recordedAt,
    takenBy: entry.recorderName,
    observationUnitDbId: plots.length === 1 ? plots[0]?.id : null,
    studyDbId: trial.id,
    trialDbId: trial.id,
    programDbId: trial.orgId,
    additionalInfo: {
      status: officeStatus ?? sample?.status,
      labRequest: sample?.labRequest ?? null,
      observationUnitDbIds: plots.map((plot) => plot.id),
      observationUnitNames: plots.map((plot) => plot.label),
    },
  };
}
