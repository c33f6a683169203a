import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Icon } from '@/components/ui/Icon';
import { CalendarIcon } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { ThemedDatePicker } from '@/components/ui/ThemedDatePicker';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { TrialDetailsValues } from '@/forms/trialDetailsForm';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatters';

const DATE_OPTIONS = ['today', 'yesterday', 'other'] as const;

type DateOption = (typeof DATE_OPTIONS)[number];

function getDateOption(date: CalendarDate, today: CalendarDate): DateOption {
  if (date === today) return 'today';
  return date === addCalendarDays(today, -1) ? 'yesterday' : 'other';
}

export function TrialDateField(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState, formState } = useController<TrialDetailsValues, 'date'>({
    name: 'date',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = field.value ?? today;
  const selectedOption = getDateOption(date, today);

  function getOptionLabel(option: DateOption): string {
    if (option !== 'other') return t(`common.${option}`);
    return selectedOption === 'other' ? formatDate(date, 'short', today) : t('trial.otherDay');
  }

  function selectOption(option: DateOption): void {
    setIsPickerOpen(option === 'other' && !isPickerOpen);
    // Only a new trial follows the calendar past midnight.
    if (option === 'today') field.onChange(formState.defaultValues?.date === null ? null : today);
    if (option === 'yesterday') field.onChange(addCalendarDays(today, -1));
  }

  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('trial.date')}
        values={DATE_OPTIONS}
        selectedValue={selectedOption}
        getLabel={getOptionLabel}
        renderIcon={(option, color) =>
          option === 'other' && <Icon icon={CalendarIcon} size={16} color={color} />
        }
        onSelect={selectOption}
      />
      <FieldMessage message={fieldState.error?.message} />
      {isPickerOpen && (
        <ThemedDatePicker
          label={t('trial.datePicker')}
          value={date}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
