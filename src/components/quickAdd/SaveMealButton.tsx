import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { formatList } from '@/i18n/formatters';

import { useTickedBabies, useTickedFoods } from './useQuickAddSelection';

/** Names what it will save or, while disabled, what is missing. */
export function SaveMealButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const foods = useTickedFoods();
  const babies = useTickedBabies();
  const trialCount = foods.length * babies.length;

  function getLabel(): string {
    if (foods.length === 0) return t('quickAdd.foodRequired');
    if (babies.length === 0) return t('quickAdd.babyRequired');
    return t('quickAdd.save', {
      count: trialCount,
      names: formatList(babies.map((baby) => baby.name)),
    });
  }

  return <Button label={getLabel()} isDisabled={trialCount === 0} onPress={onPress} />;
}
