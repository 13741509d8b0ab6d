import { getCalendarDay } from '@plotside/core';
import dayjs from 'dayjs';
import { memo, useState, type ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import type { KeyButtonProps } from '../ui/KeyButton';
import { KeyGrid } from '../ui/KeyGrid';
import { CalendarSheet } from './CalendarSheet';

/** Days are local calendar days, `YYYY-MM-DD`. */
interface DateKeysProps {
  today: string;
  selectedDay?: string;
  onSelect(day: string): void;
  onOpenCalendar?(): void;
  onCancelCalendar?(): void;
}

/** One tap for today and the three days before, which covers a visit twice a week. */
export const DateKeys = memo(function DateKeys({
  today,
  selectedDay,
  onSelect,
  onOpenCalendar,
  onCancelCalendar,
}: DateKeysProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function createDayKey(ageDays: number, label?: string): KeyButtonProps {
    const date = dayjs(today).subtract(ageDays, 'day');
    const day = getCalendarDay(date.valueOf());
    return {
      label: label ?? date.format('ddd D MMM'),
      isSelected: day === selectedDay,
      onPress: () => onSelect(day),
    };
  }

  function openCalendar(): void {
    setIsCalendarOpen(true);
    onOpenCalendar?.();
  }

  const rows = [
    [createDayKey(3), createDayKey(2), createDayKey(1, captureStrings.yesterday)],
    [
      { label: captureStrings.otherDay, onPress: openCalendar },
      createDayKey(0, captureStrings.today),
    ],
  ];
  return (
    <>
      <KeyGrid rows={rows} />
      {isCalendarOpen && (
        <CalendarSheet
          title={captureStrings.valuePrompts.date}
          today={today}
          selectedDay={selectedDay}
          onSelect={(day) => {
            setIsCalendarOpen(false);
            onSelect(day);
          }}
          onClose={() => {
            setIsCalendarOpen(false);
            onCancelCalendar?.();
          }}
        />
      )}
    </>
  );
});
