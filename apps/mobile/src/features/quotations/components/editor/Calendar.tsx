import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { type CalendarDate, formatCalendarDate } from "@/lib/dates";
import { useDevice } from "@/services";
import {
  addCalendarMonths,
  formatCalendarMonth,
  getCalendarMonth,
  listCalendarCells,
} from "../../lib/calendar";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const CELL_CLASS_NAME = "w-[14.28%] items-center justify-center";

interface CalendarProps {
  value: CalendarDate;
  /** The earliest date that can be selected. */
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

interface DayButtonProps extends CalendarProps {
  date: CalendarDate;
  day: number;
}

function DayButton({ date, day, value, today, onChange }: DayButtonProps) {
  const { haptics } = useDevice();
  const isSelected = date === value;
  const isPast = date < today;
  const outlineClassName = date === today ? "border-gray-7" : "border-transparent";
  return (
    <Pressable
      role="button"
      aria-label={formatCalendarDate(date)}
      aria-selected={isSelected}
      disabled={isPast}
      onPress={() => {
        haptics.playSelection();
        onChange(date);
      }}
      className={`h-11 active:opacity-60 ${CELL_CLASS_NAME} ${isPast ? "opacity-30" : ""}`}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isSelected ? "border-gray-12 bg-gray-12" : outlineClassName}`}
      >
        <Text tone={isSelected ? "inverse" : "primary"} weight="medium" tabular>
          {day}
        </Text>
      </View>
    </Pressable>
  );
}

export function Calendar(props: CalendarProps) {
  const { value, today } = props;
  const isValuePast = value < today;
  const [month, setMonth] = useState(getCalendarMonth(isValuePast ? today : value));
  return (
    <Card className="px-1 pt-1">
      <View className="flex-row items-center pl-3">
        <Text role="heading" variant="subheading" className="flex-1">
          {formatCalendarMonth(month)}
        </Text>
        <IconButton
          icon={CaretLeftIcon}
          label="Previous month"
          variant="plain"
          disabled={month <= getCalendarMonth(today)}
          onPress={() => setMonth(addCalendarMonths(month, -1))}
        />
        <IconButton
          icon={CaretRightIcon}
          label="Next month"
          variant="plain"
          onPress={() => setMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className={CELL_CLASS_NAME}>
            <Text variant="footnote" tone="secondary" numberOfLines={1}>
              {weekday}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {listCalendarCells(month).map(({ index, day, date }) =>
          date ? (
            <DayButton key={index} {...props} date={date} day={day} />
          ) : (
            <View key={index} className={`h-11 ${CELL_CLASS_NAME}`} />
          ),
        )}
      </View>
    </Card>
  );
}
