import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { toggleItem } from '@/domain/collections';
import { getMaxAgeMonths, type ProgressFilters } from '@/domain/progressFilters';

interface ActiveFilterChipsProps {
  filters: ProgressFilters;
  babyAgeMonths: number;
  onChange: (filters: ProgressFilters) => void;
}

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<ProgressFilters>;
}

export function ActiveFilterChips({
  filters,
  babyAgeMonths,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { statuses, allergenLevels, preferences, categories } = filters;
  const activeFilters: ActiveFilter[] = [
    ...statuses.map((status) => ({
      label: t(`food.status.${status}`),
      removal: { statuses: toggleItem(statuses, status) },
    })),
    ...allergenLevels.map((level) => ({
      label: t(`food.allergenBadge.${level}`),
      removal: { allergenLevels: toggleItem(allergenLevels, level) },
    })),
    ...preferences.map((preference) => ({
      label: t(`trial.preference.${preference}`),
      removal: { preferences: toggleItem(preferences, preference) },
    })),
    ...categories.map((category) => ({
      label: t(`food.category.${category}`),
      removal: { categories: toggleItem(categories, category) },
    })),
  ];
  const maxAgeMonths = getMaxAgeMonths(filters, babyAgeMonths);
  if (maxAgeMonths !== null) {
    const age = t('common.monthCount', { count: maxAgeMonths });
    activeFilters.push({ label: t('progress.maxAge', { age }), removal: { maxAge: null } });
  }
  if (activeFilters.length === 0) return null;

  return (
    <Row wrap>
      {activeFilters.map(({ label, removal }) => (
        <RemovableChip
          key={label}
          label={label}
          removeLabel={t('progress.removeFilter', { label })}
          onRemove={() => onChange({ ...filters, ...removal })}
        />
      ))}
    </Row>
  );
}
