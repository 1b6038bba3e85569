import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { IconButton } from '@/components/ui/controls/IconButton';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';

const MONDAY_INDEX = 1;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_FONT_SCALE = 1.4;
const CALENDAR_THEME = { weekVerticalMargin: 1 };
const dayLabelFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });

interface MonthHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no accessible name. */
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center justify-between">
        <IconButton icon="chevron-back" label="Previous month" tone="accent" onPress={() => addMonth(-1)} />
        <Text variant="bodyStrong" aria-live="polite" className="shrink text-center">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" tone="accent" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps): ReactElement | null {
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={dayLabelFormat.format(new Date(date.year, date.month - 1, date.day, 12))}
      testID={`day-${date.dateString}`}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={joinClasses(
        'h-touch w-touch items-center justify-center rounded-full border',
        state === 'today' ? 'border-accent' : 'border-transparent',
        isSelected && 'bg-accent',
        isDisabled && 'opacity-30',
      )}
    >
      <Text tone={isSelected ? 'page' : 'ink'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.day}
      </Text>
    </Touchable>
  );
}

interface DayCalendarProps {
  selectedDay?: string;
  minDay?: string;
  maxDay?: string;
  onSelect: (day: string) => void;
}

export function DayCalendar({ selectedDay, minDay, maxDay, onSelect }: DayCalendarProps): ReactElement {
  return (
    // The minimum height fits six weeks, so the month buttons keep their position from month to month.
    <View className="-mx-4 min-h-[352px]">
      <Calendar
        current={selectedDay ?? minDay}
        minDate={minDay}
        maxDate={maxDay}
        markedDates={selectedDay ? { [selectedDay]: { selected: true } } : undefined}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        onDayPress={(date) => onSelect(date.dateString)}
      />
    </View>
  );
}
