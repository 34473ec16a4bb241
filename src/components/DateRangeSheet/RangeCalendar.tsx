import { useState, type ReactNode } from 'react';
import DateTimePicker, { type CalendarComponents } from 'react-native-ui-datepicker';

import { Glyph } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { TextButton } from '@/components/TextButton/TextButton';
import { corner, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { spanOfDays, type TimeSpan } from '@/models/typedDate';

const MONDAY = 1;

// A seventh of a small phone has room for the badge size, however large the system's text.
const cell = (text: string, isChosen: boolean): ReactNode => (
  <Label variant="badge" tone={isChosen ? 'onAccent' : 'plain'}>
    {text}
  </Label>
);

const parts: CalendarComponents = {
  Day: (day) => cell(day.text, day.rangeStart || day.rangeEnd || (day.isSelected && !day.inMiddle)),
  Month: (month) => cell(month.name.short, month.isSelected),
  Year: (year) => cell(year.text, year.isActivated),
  Weekday: (weekday) => (
    <Label variant="badge" tone="quiet">
      {weekday.name.min}
    </Label>
  ),
  MonthSelector: ({ text, onPress }) => <TextButton label={text} onPress={onPress} />,
  YearSelector: ({ year, onPress }) => <TextButton label={year} onPress={onPress} />,
  IconPrev: <Glyph name="chevron-back" />,
  IconNext: <Glyph name="chevron-forward" />,
};

interface RangeCalendarProps {
  dates: TimeSpan | null;
  onChange: (dates: TimeSpan) => void;
}

/** The first tap chooses one day, and the second stretches it to a range. */
export function RangeCalendar({ dates, onChange }: RangeCalendarProps): ReactNode {
  const [isComplete, setComplete] = useState(true);
  return (
    <DateTimePicker
      mode="range"
      allowRangeReset
      startDate={dates?.from}
      endDate={dates && isComplete ? dates.until - 1 : undefined}
      firstDayOfWeek={MONDAY}
      monthCaptionFormat="short"
      components={parts}
      styles={useSheet()}
      onChange={({ startDate, endDate }) => {
        setComplete(Boolean(endDate));
        if (startDate) onChange(spanOfDays(Number(startDate), Number(endDate ?? startDate)));
      }}
    />
  );
}

const useSheet = themedStyles(({ colors }) => {
  const chosen = { backgroundColor: colors.accent };
  const rounded = { borderRadius: corner.md };
  const button = {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    day: rounded,
    month: rounded,
    year: rounded,
    today: { borderWidth: 1, borderColor: colors.hairline },
    selected: chosen,
    range_start: chosen,
    range_end: chosen,
    range_middle: { backgroundColor: 'transparent' },
    range_fill: { backgroundColor: colors.accentWash },
    selected_month: chosen,
    active_year: chosen,
    button_prev: button,
    button_next: button,
  };
});
