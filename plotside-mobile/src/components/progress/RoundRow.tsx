import { getCalendarDay, type Trait } from '@plotside/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { progressStrings } from '../../constants/strings/progress';
import { useAdapters } from '../../hooks/useAdapters';
import { useRound } from '../../hooks/useRound';
import { CalendarSheet } from '../capture/CalendarSheet';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SheetDialog } from '../ui/SheetDialog';

const strings = progressStrings.round;

/** Shows and changes the day from which a trait's values count. */
export function RoundRow({ trait }: { trait: Trait }): ReactElement {
  const today = getCalendarDay(useAdapters().clock.getTimeMs());
  const {
    round: { startDay },
    setStartDay,
  } = useRound(trait);
  const [sheetName, setSheetName] = useState<'choices' | 'calendar' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function selectDay(day: string | null): void {
    setStartDay(day);
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={strings.title}
        subtitle={strings.formatStart(startDay)}
        onPress={() => setSheetName('choices')}
      />
      {sheetName === 'choices' && (
        <SheetDialog title={strings.title} onClose={closeSheet}>
          <AppText tone="secondary">{strings.explanation}</AppText>
          <RowGroup>
            <ChoiceRow
              role="radio"
              title={strings.fromToday}
              isChecked={startDay === today}
              onPress={() => selectDay(today)}
            />
            <ChoiceRow
              role="radio"
              title={strings.fromOtherDay}
              isChecked={startDay !== null && startDay !== today}
              onPress={() => setSheetName('calendar')}
            />
            <ChoiceRow
              role="radio"
              title={strings.fromBeginning}
              isChecked={startDay === null}
              onPress={() => selectDay(null)}
            />
          </RowGroup>
        </SheetDialog>
      )}
      {sheetName === 'calendar' && (
        <CalendarSheet
          title={strings.firstDay}
          today={today}
          maxDay={today}
          selectedDay={startDay ?? undefined}
          onSelect={selectDay}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
