import { ScrollView, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import type { DayProps } from 'react-native-calendars/src/calendar/day';
import type { CalendarHeaderProps } from 'react-native-calendars/src/calendar/header';
import { today, type Day } from '@/planning/days';
import { formatDay, WEEKDAYS } from '@/planning/wording/dates';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';

const MONDAY = 1;
const WEEK = [...WEEKDAYS.slice(MONDAY), ...WEEKDAYS.slice(0, MONDAY)];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
/** Seven days of 44 points need nearly all of a small phone's width. */
const NO_MARGINS = { paddingLeft: 0, paddingRight: 0 };

function MonthHeader({ month, addMonth }: CalendarHeaderProps) {
  return (
    <>
      <View className="flex-row items-center justify-between py-1">
        <IconButton
          label="Previous month"
          isRepeatable
          icon="chevron-back"
          onPress={() => addMonth?.(-1)}
        />
        <Text role="heading" size="heading" weight="semibold" className="text-center">
          {month?.toString('MMMM yyyy')}
        </Text>
        <IconButton
          label="Next month"
          isRepeatable
          icon="chevron-forward"
          onPress={() => addMonth?.(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEK.map((weekday) => (
          <Caption key={weekday} className="flex-1 text-center">
            {weekday.slice(0, 2)}
          </Caption>
        ))}
      </View>
    </>
  );
}

function DayButton({
  date,
  marking,
  state,
  onPress,
}: Omit<DayProps, 'date'> & { date?: DateData }) {
  if (!date) return null;
  const isSelected = !!marking?.selected;
  const idle = date.dateString === today() ? 'bg-accent-tint' : 'bg-card';
  const idleColor = state === 'disabled' ? 'muted' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={formatDay(date.dateString)}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress?.(date)}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isSelected ? 'bg-accent' : idle}`}
    >
      <Text
        weight={state === 'disabled' ? 'regular' : 'semibold'}
        color={isSelected ? 'on-accent' : idleColor}
      >
        {date.day}
      </Text>
    </Pressable>
  );
}

interface DayPickerProps {
  day: Day;
  onPick: (day: Day) => void;
}

export function DayPicker({ day, onPick }: DayPickerProps) {
  return (
    <ScrollView className="grow-0" contentContainerClassName="pb-4">
      <Calendar
        current={day}
        markedDates={{ [day]: { selected: true } }}
        onDayPress={({ dateString }) => onPick(dateString)}
        firstDay={MONDAY}
        showSixWeeks
        enableSwipeMonths
        theme={THEME}
        style={NO_MARGINS}
        customHeader={MonthHeader}
        dayComponent={DayButton}
      />
    </ScrollView>
  );
}
