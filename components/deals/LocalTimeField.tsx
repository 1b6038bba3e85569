import type { ReactElement } from 'react';

import { DayField, FieldRow, TimeField } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { getEarliestCurrentDay } from '@/shared/calendar/day';
import { formatDay } from '@/shared/calendar/format';

interface LocalTimeFieldProps {
  /** "YYYY-MM-DDTHH:mm". Either part may be empty. */
  value: string;
  onChange: (localTime: string) => void;
  city: string;
  error?: string;
}

/** Edits a wall-clock time in `city`. */
export function LocalTimeField({ value, onChange, city, error }: LocalTimeFieldProps): ReactElement {
  const now = useNow();
  const [day = '', time = ''] = value.split('T');
  return (
    <FieldRow>
      <DayField
        label="Handover day"
        value={day}
        onChange={(nextDay) => onChange(`${nextDay}T${time}`)}
        formatDay={formatDay}
        minDay={getEarliestCurrentDay(now)}
        error={error}
      />
      <TimeField
        label="Handover time"
        hint={`${city} time`}
        value={time}
        onChange={(nextTime) => onChange(`${day}T${nextTime}`)}
      />
    </FieldRow>
  );
}
