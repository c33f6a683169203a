import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { toggleItem } from '@/domain/collections';
import type { QuickAddValues } from '@/forms/quickAddForm';

import { useTickedBabies, useTickedFoods } from './useQuickAddSelection';

/** Lets the user narrow a reaction to some of the ticked foods and babies. */
export function ReactionScope(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScopeChips
        name="reactionExcludedFoodIds"
        label={t('quickAdd.reactionFoods')}
        options={useTickedFoods()}
      />
      <ScopeChips
        name="reactionExcludedBabyIds"
        label={t('quickAdd.reactionBabies')}
        options={useTickedBabies()}
      />
    </>
  );
}

interface ScopeChipsProps {
  name: 'reactionExcludedFoodIds' | 'reactionExcludedBabyIds';
  label: string;
  options: readonly { id: string; name: string }[];
}

function ScopeChips({ name, label, options }: ScopeChipsProps): ReactElement | null {
  const { field, fieldState } = useController<QuickAddValues, typeof name>({ name });
  const includedOptions = options.filter(({ id }) => !field.value.includes(id));
  if (options.length < 2 && includedOptions.length === options.length) return null;

  return (
    <ChipGroup
      label={label}
      options={options}
      checkedOptions={includedOptions}
      error={fieldState.error?.message}
      getLabel={(option) => option.name}
      onPress={(option) => field.onChange(toggleItem(field.value, option.id))}
    />
  );
}
