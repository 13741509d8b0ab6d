import type { BrapiQuery } from '../brapi-query.ts';
import type { Resource } from '../brapi-response.ts';
import { TABLE_DELIMITERS } from '../observation-table.ts';

const TABLE_SERVICE = 'observations/table';
const ID_PARAMETERS = {
  programs: 'programDbId',
  seasons: 'seasonDbId',
  trials: 'trialDbId',
  studies: 'studyDbId',
  observationunits: 'observationUnitDbId',
  variables: 'observationVariableDbId',
  observations: 'observationDbId',
  images: 'imageDbId',
  samples: 'sampleDbId',
};
const SERVICES = [
  'serverinfo',
  'commoncropnames',
  'observationlevels',
  TABLE_SERVICE,
  ...Object.entries(ID_PARAMETERS).flatMap(([path, name]) => [path, `${path}/{${name}}`]),
];

/** `dataType` and `dataTypes` are the BrAPI 2.0 names of `contentType` and `contentTypes`. */
export function createServerInfo({ contentType, dataType }: BrapiQuery): Resource {
  const calls = SERVICES.map((service) => {
    const delimitedTypes = service === TABLE_SERVICE ? Object.keys(TABLE_DELIMITERS) : [];
    const contentTypes = ['application/json', ...delimitedTypes];
    return { service, methods: ['GET'], versions: ['2.1'], contentTypes, dataTypes: contentTypes };
  }).filter(({ contentTypes }) =>
    [contentType, dataType].every((type) => type === undefined || contentTypes.includes(type)),
  );
  return {
    serverName: 'Plotside',
    serverDescription: 'Read-only results of field trials that were recorded with Plotside',
    calls,
  };
}
