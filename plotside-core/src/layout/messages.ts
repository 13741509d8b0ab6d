import { ContractError, quoteValue } from '../contract/index.ts';

const MAX_EXAMPLE_COUNT = 5;

/** Describes the first `maxCount` items and counts the rest. */
export function listExamples<Item>(
  items: readonly Item[],
  describeItem: (item: Item) => string,
  maxCount = MAX_EXAMPLE_COUNT,
): string {
  const examples = items.slice(0, maxCount).map(describeItem).join(', ');
  const omittedCount = items.length - maxCount;
  return omittedCount > 0 ? `${examples} and ${omittedCount.toLocaleString('en')} more` : examples;
}

export function listLabels(plots: readonly { label: string }[]): string {
  return listExamples(plots, (plot) => quoteValue(plot.label));
}

export function refuseLayout(field: string, problem: string): never {
  throw new ContractError('invalid_layout', `${field}: ${problem}`);
}

/**
 * Thrown for one invalid feature. Faults with the same `cause` are reported together. It does not
 * extend `Error`, because capturing a stack for each of 50,000 features would dominate a refusal.
 */
export class FeatureFault {
  readonly cause: string;
  readonly detail: string | undefined;

  constructor(cause: string, detail?: string) {
    this.cause = cause;
    this.detail = detail;
  }
}

export interface LocatedFault {
  fault: FeatureFault;
  featureIndex: number;
  label: string | undefined;
}

export function describeFeature({ fault, featureIndex, label }: LocatedFault): string {
  const labelText = label === undefined ? '' : ` ${quoteValue(label)}`;
  const detailText = fault.detail === undefined ? '' : ` (${fault.detail})`;
  return `features[${featureIndex}]${labelText}${detailText}`;
}
