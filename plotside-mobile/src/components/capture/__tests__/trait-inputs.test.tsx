import { applyKeypadKey } from '@plotside/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CalendarSheet } from '../CalendarSheet';
import { CategoryKeys } from '../CategoryKeys';
import { DateKeys } from '../DateKeys';
import { MissingReasonSheet } from '../MissingReasonSheet';
import { NumberPad } from '../NumberPad';
import { RangeNotice } from '../RangeNotice';
import { KeyGrid } from '../../ui/KeyGrid';
import { pressButtons, renderInput } from './render-input';

const createCategories = (count, prefix = '') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

test('the number pad types a negative decimal, and submits only on its save key', () => {
  const [onKeyPress, onSubmit] = [jest.fn(), jest.fn()];
  renderInput(<NumberPad submitLabel="Save" onKeyPress={onKeyPress} onSubmit={onSubmit} />);
  pressButtons('1', '0', 'Decimal point', '5', '9', 'Delete', 'Minus');
  expect(onKeyPress.mock.calls.flat().reduce(applyKeypadKey, '')).toBe('-10.5');
  expect(onSubmit).not.toHaveBeenCalled();
  pressButtons('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  [2, '', 2],
  [3, '', 3],
  [9, '', 3],
  [20, '', 5],
  [100, '', 5],
  [9, 'Semi-prostrate ', 2],
  [4, 'Lesions on more than half of the leaves, class ', 1],
])('%i categories named "%s1"… each get a key, in %i columns', (count, prefix, columnCount) => {
  const categories = createCategories(count, prefix);
  const onSelect = jest.fn();
  renderInput(
    <CategoryKeys categories={categories} selectedCategory={categories[0]} onSelect={onSelect} />,
  );
  expect(screen.UNSAFE_getByType(KeyGrid).props.rows[0]).toHaveLength(columnCount);
  expect(screen.getAllByRole('button')).toHaveLength(count);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(categories[0]);
  pressButtons(categories.at(-1));
  expect(onSelect.mock.calls).toEqual([[categories.at(-1)]]);
});

test('the date keys and their calendar yield calendar days across a leap day', () => {
  const onSelect = jest.fn();
  renderInput(<DateKeys today="2028-03-01" onSelect={onSelect} />);
  pressButtons('Today', 'Yesterday', 'Sun 27 Feb', 'Other day', 'Previous month');
  expect(screen.getAllByRole('radio')).toHaveLength(29);
  fireEvent.press(screen.getByRole('radio', { name: '1 Feb 2028' }));
  expect(onSelect.mock.calls.flat()).toEqual([
    '2028-03-01',
    '2028-02-29',
    '2028-02-27',
    '2028-02-01',
  ]);
  expect(screen.queryByText('February 2028')).toBeNull();
});

test('the calendar shows all of a month that starts on a Sunday, and nothing after maxDay can be chosen', () => {
  renderInput(
    <CalendarSheet
      title="Start"
      today="2027-08-20"
      maxDay="2027-08-20"
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  expect(screen.getAllByRole('radio')).toHaveLength(31);
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(11);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test.each([
  [{ expectedMin: 0, expectedMax: 100 }, '0–100'],
  [{ expectedMin: -5, expectedMax: -1 }, '-5 to -1'],
  [{ expectedMin: 0 }, 'at least 0'],
  [{ expectedMax: 0 }, 'at most 0'],
])('the range notice for %j says %s', (trait, rangeText) => {
  renderInput(<RangeNotice trait={trait} />);
  expect(screen.getByText(`Outside expected range (${rangeText})`)).toBeOnTheScreen();
});

test('a missing reason is a key or trimmed text, never blank or too long', async () => {
  const onSelect = jest.fn();
  const submitReason = (text) => {
    fireEvent.changeText(screen.getByLabelText('Another reason'), text);
    pressButtons('Save');
  };
  renderInput(<MissingReasonSheet onSelect={onSelect} onClose={jest.fn()} />);
  pressButtons('No plants');
  submitReason('  ');
  await screen.findByText('Choose a reason, or type one.');
  submitReason('x'.repeat(201));
  await screen.findByText('Use at most 200 characters.');
  submitReason(' Flooded ');
  await waitFor(() => expect(onSelect.mock.calls).toEqual([['No plants'], ['Flooded']]));
});
