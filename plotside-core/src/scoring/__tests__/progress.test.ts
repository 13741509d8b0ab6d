import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { PROPERTY_OPTIONS } from '../../__tests__/fixtures.ts';
import { groupItems } from '../../collections.ts';
import {
  computeProgress,
  FIRST_ROUND,
  getCalendarDay,
  getRoundStartAt,
  isRoundQuestionDue,
  summarisePlot,
} from '../index.ts';
import {
  createObservation,
  createPlots,
  EARS,
  HEIGHT,
  LAST_WEEK_AT,
  TODAY_AT,
} from './scoring-fixtures.ts';

const createSubsamples = (values) =>
  values.map((value, index) => createObservation(value, { subsampleNumber: index + 1 }));
const groupByPlot = (observations) => groupItems(observations, ({ plotId }) => plotId);

afterEach(() => vi.unstubAllEnvs());

describe('a round', () => {
  it.each([
    ['Pacific/Auckland', '2027-06-14T12:00:00.000Z'],
    ['America/Phoenix', '2027-06-15T07:00:00.000Z'],
  ])('starts at local midnight in %s', (timeZone, expected) => {
    vi.stubEnv('TZ', timeZone);
    expect(getRoundStartAt('2027-06-15')).toBe(expected);
    expect(getCalendarDay(Date.parse(expected) - 1)).toBe('2027-06-14');
  });

  const isDue = (recordedDate, round = FIRST_ROUND) =>
    isRoundQuestionDue(
      round,
      groupByPlot([createObservation(1, { recordedAt: recordedDate.toISOString() })]),
      Date.parse(TODAY_AT),
    );

  it('is questioned once it holds a value from two days ago', () => {
    expect(isDue(new Date(2027, 5, 14, 0, 0))).toBe(false);
    expect(isDue(new Date(2027, 5, 13, 23, 59))).toBe(true);
  });

  it('is questioned once a day, and not over an earlier round’s values', () => {
    const lastWeek = new Date(LAST_WEEK_AT);
    expect(isDue(lastWeek, { startDay: null, confirmedDay: '2027-06-15' })).toBe(false);
    expect(isDue(lastWeek, { startDay: null, confirmedDay: '2027-06-14' })).toBe(true);
    expect(isDue(lastWeek, { startDay: '2027-06-10', confirmedDay: '2027-06-10' })).toBe(false);
  });
});

describe('a plot’s summary', () => {
  it.each([
    [[], 'unrecorded', null, false],
    [[0, 0], 'partial', 0, false],
    [[80, 80, 75, 90, 86], 'recorded', 82.2, true],
    [[80, 71, null], 'recorded', 75.5, true],
    [[null], 'unscorable', null, true],
    [[0.1, 0.2, 0.4], 'partial', 0.23, false],
    [[1e-7, 2e-7], 'partial', 1.5e-7, false],
    [['Trace', 'Severe', 'Severe'], 'partial', 'Severe', false],
  ])('of the subsamples %j is %s, with the value %j', (values, status, value, isComplete) => {
    expect(summarisePlot(EARS, createSubsamples(values), '')).toMatchObject({
      status,
      value,
      isComplete,
    });
  });

  it('shows the latest value, so a corrected plot is no longer flagged', () => {
    const flagged = createObservation(140, { outOfRange: true });
    expect(summarisePlot(HEIGHT, [flagged], '').status).toBe('flagged');
    expect(summarisePlot(HEIGHT, [flagged, createObservation(40)], '')).toMatchObject({
      status: 'recorded',
      value: 40,
    });
  });

  it('never depends on values from before the round', () => {
    const valuesArbitrary = fc.array(fc.option(fc.nat(200)), { maxLength: 5 });
    const property = fc.property(valuesArbitrary, valuesArbitrary, (oldValues, newValues) => {
      const earlier = createSubsamples(oldValues).map((item) => ({
        ...item,
        recordedAt: LAST_WEEK_AT,
      }));
      const current = createSubsamples(newValues);
      expect(summarisePlot(EARS, [...earlier, ...current], getRoundStartAt('2027-06-15'))).toEqual(
        summarisePlot(EARS, current, ''),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('progress', () => {
  const plots = createPlots().map((plot) => ({ ...plot, archived: plot.id === '203' }));
  const getFindings = (trait, observations, roundStartAt = '') => {
    const { findings, ...counts } = computeProgress(
      plots,
      trait,
      groupByPlot(observations),
      roundStartAt,
    );
    const labels = Object.values(findings)
      .flat()
      .map(({ kind, plot }) => `${kind} ${plot.label}`);
    return { ...counts, labels };
  };

  it('lists each plot that needs another look, and leaves out archived plots', () => {
    const observations = [
      ...createSubsamples([50, 60]),
      createObservation(140, { plotId: '102', outOfRange: true }),
      createObservation(null, { plotId: '103' }),
      createObservation(50, { plotId: '203' }),
    ];
    expect(getFindings({ subsampleCount: 2 }, observations)).toEqual({
      plotCount: 5,
      completeCount: 2,
      labels: ['missed 201', 'missed 202', 'incomplete 102', 'flagged 102', 'unscorable 103'],
    });
  });

  it('finds a dispute only between two recorders’ latest values', () => {
    const hasDispute = (...scores) =>
      getFindings(
        HEIGHT,
        scores.map(([recorderId, value]) => createObservation(value, { recorderId })),
      ).labels.includes('disputed 101');
    expect(hasDispute(['ada', 3], ['ben', 4])).toBe(true);
    expect(hasDispute(['ada', 3], ['ben', null])).toBe(true);
    expect(hasDispute(['ada', 3], ['ada', 4])).toBe(false);
    expect(hasDispute(['ada', 3], ['ben', 4], ['ada', 4])).toBe(false);
  });

  it('is 0 of N in a new round', () => {
    const observations = plots.map(({ id }) =>
      createObservation(50, { plotId: id, recordedAt: LAST_WEEK_AT }),
    );
    expect(getFindings(HEIGHT, observations).completeCount).toBe(5);
    expect(getFindings(HEIGHT, observations, getRoundStartAt('2027-06-15')).completeCount).toBe(0);
  });
});
