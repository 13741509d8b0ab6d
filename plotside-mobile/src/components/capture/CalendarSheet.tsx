import { getCalendarDay } from '@plotside/core';
import dayjs, { type Dayjs } from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { SheetDialog } from '../ui/SheetDialog';

const WEEKDAY_COUNT = 7;
/** Enough for any month, so that the month buttons stay in place. */
const WEEK_COUNT = 6;

/** Days are local calendar days, `YYYY-MM-DD`. */
interface CalendarSheetProps {
  title: string;
  today: string;
  selectedDay?: string;
  maxDay?: string;
  onSelect(day: string): void;
  onClose(): void;
}

/** The dates of each week, from the Monday on or before `monthStart`. */
function listWeeks(monthStart: Dayjs): Dayjs[][] {
  const firstDate = monthStart.subtract(1, 'day').day(1);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: WEEKDAY_COUNT }, (_date, dayIndex) =>
      firstDate.add(weekIndex * WEEKDAY_COUNT + dayIndex, 'day'),
    ),
  );
}

export function CalendarSheet({
  title,
  today,
  selectedDay,
  maxDay,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const [monthStart, setMonthStart] = useState(() => dayjs(selectedDay || today).startOf('month'));
  const weeks = listWeeks(monthStart);

  function renderDay(date: Dayjs): ReactElement {
    const day = getCalendarDay(date.valueOf());
    if (date.month() !== monthStart.month()) return <View key={day} className="h-touch flex-1" />;
    const isSelected = day === selectedDay;
    const isDisabled = maxDay !== undefined && day > maxDay;
    const restingFill = day === today ? 'bg-brand-tint' : 'bg-transparent';
    return (
      <Pressable
        key={day}
        role="radio"
        aria-label={formatDate(day)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(day)}
        className={`h-touch flex-1 items-center justify-center rounded-input active:opacity-60 ${isSelected ? 'bg-brand-fill' : restingFill}`}
      >
        <AppText
          size="headline"
          weight={day === today || isSelected ? 'bold' : 'regular'}
          tone={isSelected ? 'inverse' : day === today ? 'brand' : 'primary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={{ opacity: isDisabled ? 0.3 : 1 }}
        >
          {date.date()}
        </AppText>
      </Pressable>
    );
  }

  return (
    <SheetDialog title={title} onClose={onClose}>
      <View className="flex-row items-center">
        <RoundButton
          icon={ChevronLeft}
          label={captureStrings.previousMonth}
          onPress={() => setMonthStart((current) => current.subtract(1, 'month'))}
        />
        <AppText size="headline" weight="medium" aria-live="polite" className="flex-1 text-center">
          {monthStart.format('MMMM YYYY')}
        </AppText>
        <RoundButton
          icon={ChevronRight}
          label={captureStrings.nextMonth}
          isDisabled={maxDay !== undefined && !monthStart.isBefore(maxDay, 'month')}
          onPress={() => setMonthStart((current) => current.add(1, 'month'))}
        />
      </View>
      <View role="radiogroup" aria-label={title} className="-mx-2">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0]!.map((date) => (
            <AppText
              key={date.day()}
              size="footnote"
              tone="secondary"
              className="flex-1 text-center"
            >
              {date.format('dd')}
            </AppText>
          ))}
        </View>
        {weeks.map((dates, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </SheetDialog>
  );
}
