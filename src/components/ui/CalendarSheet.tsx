import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { twJoin } from 'tailwind-merge';
import { formatDay, weekOf, type Day } from '@/domain/dates';
import { t } from '@/i18n';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

const UNSTYLED = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (months: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactNode {
  const day = month.toString('yyyy-MM-dd');
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronsLeft}
          look="bare"
          label={t('common.calendar.previousYear')}
          onPress={() => addMonth(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <LiveText variant="strong" maxFontSizeMultiplier={1.4} className="flex-1 text-center">
          {formatDay(day, 'monthYear')}
        </LiveText>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
        <IconButton
          icon={ChevronsRight}
          look="bare"
          label={t('common.calendar.nextYear')}
          onPress={() => addMonth(12)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weekOf(day).map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatDay(weekday, 'weekdayInitials')}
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
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps): ReactNode {
  if (!date) return null;
  const chosen = marking?.selected ?? false;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={formatDay(date.dateString, 'full')}
      onPress={() => onPress?.(date)}
      className="items-center"
    >
      <View
        className={twJoin(
          'h-10 w-10 items-center justify-center rounded-full',
          chosen ? 'bg-accent' : state === 'today' && 'bg-accent-soft',
        )}
      >
        <Text variant="mono" tone={chosen ? 'on-accent' : 'ink'} maxFontSizeMultiplier={1.4}>
          {date.day}
        </Text>
      </View>
    </Tap>
  );
}

interface Props {
  title: string;
  value: Day | null;
  clearable?: boolean;
  onChange: (day: Day | null) => void;
  onClose: () => void;
}

export function CalendarSheet({ title, value, clearable, onChange, onClose }: Props): ReactNode {
  const choose = (day: Day | null): void => {
    onClose();
    onChange(day);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {/* Room for six weeks, so that the arrows stay put from month to month. */}
      <View className="min-h-[340px]">
        <Calendar
          firstDay={1}
          hideExtraDays
          current={value ?? undefined}
          markedDates={value ? { [value]: { selected: true } } : undefined}
          onDayPress={({ dateString }) => choose(dateString)}
          customHeader={MonthHeader}
          dayComponent={DayCell}
          theme={UNSTYLED}
        />
      </View>
      {clearable && (
        <Button look="secondary" label={t('common.calendar.clear')} onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}
