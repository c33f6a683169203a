import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { Food } from '@/domain/atlas';
import type { Baby } from '@/domain/records';
import { getTickedBabies, getTickedFoods, type QuickAddValues } from '@/forms/quickAddForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectBabies } from '@/store/selectors';

/** Re-renders when the ticked foods change, and not on every keystroke. */
export function useTickedFoods(): Food[] {
  return useWatch({ compute: (values: QuickAddValues) => getTickedFoods(values) });
}

export function useTickedBabies(): Baby[] {
  const babies = useAppSelector(selectBabies);
  const babyIds = useWatch<QuickAddValues, 'babyIds'>({ name: 'babyIds' });
  return useMemo(() => getTickedBabies(babyIds, babies), [babyIds, babies]);
}
