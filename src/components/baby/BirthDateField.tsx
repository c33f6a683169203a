import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Icon } from '@/components/ui/Icon';
import { CalendarIcon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column } from '@/components/ui/Stack';
import { ThemedDatePicker } from '@/components/ui/ThemedDatePicker';
import { useFieldFrameStyle } from '@/components/ui/useFieldFrameStyle';
import type { BabyValues } from '@/forms/babyForm';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatters';
import { SPACING } from '@/theme/tokens';

export function BirthDateField(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController<BabyValues, 'birthDate'>({ name: 'birthDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused: isPickerOpen, isInvalid: fieldState.invalid });
  const text = field.value ? formatDate(field.value, 'long') : t('baby.birthDatePlaceholder');

  return (
    <Column gap="xs">
      <PressableScale
        role="button"
        aria-label={`${t('baby.birthDate')}, ${text}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={frameStyle}
      >
        <Icon icon={CalendarIcon} color="textSecondary" />
        <AppText
          color={field.value ? 'text' : 'textSecondary'}
          style={{ paddingVertical: SPACING.md + 1 }}
        >
          {text}
        </AppText>
      </PressableScale>
      <FieldMessage message={fieldState.error?.message} />
      {isPickerOpen && (
        <ThemedDatePicker
          label={t('baby.birthDate')}
          value={field.value || today}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
