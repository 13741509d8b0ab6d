import { groupItems } from '../collections.ts';
import {
  ContractError,
  MAX_PLOT_COUNT,
  quoteValue,
  type Polygon,
  type PropertyNames,
} from '../contract/index.ts';
import { formatCount } from '../text/counts.ts';
import { resolveColumns } from './columns.ts';
import { createCoordinateConverter } from './coordinate-system.ts';
import { createPolygonReader } from './feature-geometry.ts';
import {
  readLabel,
  readProperties,
  stripZeroFractions,
  type PlotProperties,
} from './feature-properties.ts';
import { coerceToObject, type JsonObject } from './json.ts';
import {
  describeFeature,
  FeatureFault,
  listExamples,
  refuseLayout,
  type LocatedFault,
} from './messages.ts';

const MAX_REPORTED_CAUSE_COUNT = 5;

export interface PlotFeature {
  label: string;
  polygon: Polygon;
  properties: PlotProperties;
}

function readFeatureArray({ type, features }: JsonObject): JsonObject[] {
  if (type !== 'FeatureCollection') {
    refuseLayout(
      'layout.type',
      `Expected a GeoJSON FeatureCollection (value: ${quoteValue(type)})`,
    );
  }
  if (!Array.isArray(features) || features.length === 0) {
    refuseLayout('layout.features', `Expected at least one plot (value: ${quoteValue(features)})`);
  }
  if (features.length > MAX_PLOT_COUNT) {
    const limit = formatCount(MAX_PLOT_COUNT, 'plot');
    const message = `layout.features: A trial has at most ${limit} (value: ${quoteValue(features)})`;
    throw new ContractError('payload_too_large', message);
  }
  return features.map(coerceToObject);
}

function describeFaults(faults: readonly LocatedFault[]): string {
  return [...groupItems(faults, ({ fault }) => fault.cause)]
    .slice(0, MAX_REPORTED_CAUSE_COUNT)
    .map(([cause, group]) => {
      const examples = listExamples(group, describeFeature);
      return `${cause}. Found in ${formatCount(group.length, 'feature')}: ${examples}.`;
    })
    .join('\n');
}

/** Reads every feature of a FeatureCollection, or refuses it with the faults grouped by cause. */
export function readFeatures(layout: JsonObject, propertyNames: PropertyNames): PlotFeature[] {
  const features = readFeatureArray(layout);
  const readPolygon = createPolygonReader(createCoordinateConverter(layout.crs));
  const records = features.map((feature) => coerceToObject(feature.properties));
  const faults: LocatedFault[] = [];
  const labels: string[] = [];

  /** The result has gaps only if `faults` is not empty. */
  function collectResults<Result>(readFeature: (featureIndex: number) => Result): Result[] {
    const results: Result[] = [];
    for (let featureIndex = 0; featureIndex < features.length; featureIndex++) {
      try {
        results[featureIndex] = readFeature(featureIndex);
      } catch (fault) {
        if (!(fault instanceof FeatureFault)) throw fault;
        faults.push({ fault, featureIndex, label: labels[featureIndex] });
      }
    }
    return results;
  }

  const { columns, missingColumnMessages } = resolveColumns(records, propertyNames);
  const indexByLabel = new Map<string, number>();
  function readRecord(featureIndex: number): PlotProperties {
    const label = readLabel(records[featureIndex]!, columns);
    labels[featureIndex] = label;
    const firstIndex = indexByLabel.get(label);
    if (firstIndex !== undefined) {
      const cause = 'Duplicate label. Each plot needs its own';
      throw new FeatureFault(cause, `same as features[${firstIndex}]`);
    }
    indexByLabel.set(label, featureIndex);
    return readProperties(records[featureIndex]!, columns);
  }

  const properties = missingColumnMessages.length === 0 ? collectResults(readRecord) : [];
  const polygons = collectResults((index) => readPolygon(features[index]!.geometry));
  const messages = [...missingColumnMessages];
  if (faults.length > 0) messages.push(`layout.features: ${describeFaults(faults)}`);
  if (messages.length > 0) throw new ContractError('invalid_layout', messages.join('\n'));

  return stripZeroFractions(labels).map((label, index) => ({
    label,
    polygon: polygons[index]!,
    properties: properties[index]!,
  }));
}
