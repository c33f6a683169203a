import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodStatusRing } from '@/components/food/FoodStatusRing';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { TrialStatus } from '@/domain/foodStatus';

const EXAMPLES: { foodId: string; status: TrialStatus; noReactionCount: number }[] = [
  { foodId: 'plum', status: 'untried', noReactionCount: 0 },
  { foodId: 'broccoli', status: 'inProgress', noReactionCount: 2 },
  { foodId: 'banana', status: 'checked', noReactionCount: 3 },
  { foodId: 'pear', status: 'reaction', noReactionCount: 0 },
];

export function StatusLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {EXAMPLES.map(({ foodId, ...foodStatus }) => (
        <ListRow
          key={foodStatus.status}
          leading={<FoodStatusRing foodId={foodId} foodStatus={foodStatus} size={58} />}
          title={t(`food.status.${foodStatus.status}`)}
          titleColor={foodStatus.status}
          subtitle={t(`help.status.${foodStatus.status}`)}
        />
      ))}
    </ListCard>
  );
}
