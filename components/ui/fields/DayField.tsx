import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { DayCalendar } from '@/components/ui/fields/DayCalendar';
import { type PickerProps, SelectField } from '@/components/ui/fields/SelectField';

/** Every day is a 'YYYY-MM-DD' string. */
interface DayFieldProps extends PickerProps {
  /** `null` or an empty string while no day is selected. */
  value: string | null;
  onChange: (day: string) => void;
  formatDay: (day: string) => string;
  minDay?: string;
  maxDay?: string;
}

export function DayField({
  value,
  onChange,
  formatDay,
  minDay,
  maxDay,
  ...field
}: DayFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedDay = value === null || value === '' ? undefined : value;

  function selectDay(day: string): void {
    onChange(day);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...field}
        value={selectedDay ? formatDay(selectedDay) : null}
        placeholder="Choose a day"
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={field.label}>
        <DayCalendar selectedDay={selectedDay} minDay={minDay} maxDay={maxDay} onSelect={selectDay} />
      </Sheet>
    </>
  );
}
