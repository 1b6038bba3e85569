import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';
import { Touchable } from '@/components/ui/primitives/Touchable';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { FieldFrame, type FieldProps } from '@/components/ui/fields/FieldFrame';
import { SelectField } from '@/components/ui/fields/SelectField';

function listTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(12, 5);
const DEFAULT_TIME = '12:00';

interface TimePartGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function TimePartGrid({ label, options, value, onChange }: TimePartGridProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={`${label} ${option}`}
            onPress={() => onChange(option)}
            className="w-[16.66%] p-0.5"
          >
            <View
              className={joinClasses(
                'min-h-10 items-center justify-center rounded-sm',
                option === value ? 'bg-accent' : 'bg-fill',
              )}
            >
              <Text tone={option === value ? 'page' : 'ink'} maxFontSizeMultiplier={1.6}>
                {option}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

interface TimeFieldProps extends FieldProps {
  /** 'HH:mm' on the 24-hour clock; `null` or an empty string while no time is selected. */
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = value === null || value === '' ? DEFAULT_TIME : value;
  const hour = time.slice(0, 2);
  const minute = time.slice(3);

  function confirmTime(): void {
    onChange(time);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...field}
        value={value}
        placeholder="Choose a time"
        icon="time-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        footer={<Button label={`Use ${time}`} onPress={confirmTime} />}
      >
        <TimePartGrid
          label="Hour"
          options={HOURS}
          value={hour}
          onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
        />
        <TimePartGrid
          label="Minute"
          options={MINUTES}
          value={minute}
          onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
        />
      </Sheet>
    </>
  );
}
