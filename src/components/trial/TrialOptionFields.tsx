import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { AMOUNTS, PREFERENCES, type Amount } from '@/domain/records';
import type { TrialDetailsValues } from '@/forms/trialDetailsForm';
import { resolveColor } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

import { PREFERENCE_ICONS } from './preferenceIcons';
import { TrialDateField } from './TrialDateField';

const AMOUNT_DOT_SIZES: Record<Amount, number> = { tiny: 5, small: 8, medium: 11, large: 14 };

/** The date, amount and preference of a form that has `TrialDetailsValues`. */
export function TrialOptionFields(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const amount = useController<TrialDetailsValues, 'amount'>({ name: 'amount' }).field;
  const preference = useController<TrialDetailsValues, 'preference'>({ name: 'preference' }).field;
  return (
    <Column gap="sm">
      <TrialDateField />
      <SegmentedControl
        label={t('trial.amountLabel')}
        values={AMOUNTS}
        selectedValue={amount.value}
        getLabel={(value) => t(`trial.amount.${value}`)}
        renderIcon={(value, color) => (
          <Circle size={AMOUNT_DOT_SIZES[value]} color={resolveColor(theme, color)} />
        )}
        onSelect={amount.onChange}
      />
      <SegmentedControl
        label={t('trial.preferenceLabel')}
        values={PREFERENCES}
        selectedValue={preference.value}
        getLabel={(value) => t(`trial.preference.${value}`)}
        renderIcon={(value, color) => (
          <Icon icon={PREFERENCE_ICONS[value]} size={18} color={color} />
        )}
        onSelect={preference.onChange}
      />
    </Column>
  );
}
