import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { ALLERGEN_LEVELS, ATLAS_AGES_MONTHS, FOOD_CATEGORIES } from '@/domain/atlas';
import { toggleItem } from '@/domain/collections';
import type { TrialStatus } from '@/domain/foodStatus';
import { EMPTY_FILTERS, type AgeFilter, type ProgressFilters } from '@/domain/progressFilters';
import { PREFERENCES } from '@/domain/records';

const STATUS_OPTIONS: TrialStatus[] = ['untried', 'inProgress', 'checked', 'reaction'];
const AGE_OPTIONS: (AgeFilter | null)[] = [null, 'babyAge', ...ATLAS_AGES_MONTHS];

export interface FilterSheetProps {
  appliedFilters: ProgressFilters;
  babyName: string;
  countMatches: (filters: ProgressFilters) => number;
  onApply: (filters: ProgressFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  appliedFilters,
  babyName,
  countMatches,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(appliedFilters);
  const { statuses, allergenLevels, maxAge, preferences, categories } = filters;

  function updateFilters(changes: Partial<ProgressFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  function getAgeLabel(age: AgeFilter | null): string {
    if (age === null) return t('progress.anyAge');
    if (age === 'babyAge') return t('progress.babyAge', { name: babyName });
    return t('common.monthCount', { count: age });
  }

  return (
    <Sheet
      title={t('progress.filters')}
      footer={
        <FilterSheetFooter
          matchCount={countMatches(filters)}
          onReset={() => setFilters(EMPTY_FILTERS)}
          onApply={() => onApply(filters)}
        />
      }
      onClose={onClose}
    >
      <ChipGroup
        label={t('progress.status')}
        options={STATUS_OPTIONS}
        checkedOptions={statuses}
        getLabel={(status) => t(`food.status.${status}`)}
        onPress={(status) => updateFilters({ statuses: toggleItem(statuses, status) })}
      />
      <ChipGroup
        label={t('progress.allergenLevel')}
        options={ALLERGEN_LEVELS}
        checkedOptions={allergenLevels}
        getLabel={(level) => t(`food.allergenLevel.${level}`)}
        onPress={(level) => updateFilters({ allergenLevels: toggleItem(allergenLevels, level) })}
      />
      <ChipGroup
        isSingleChoice
        label={t('progress.age')}
        options={AGE_OPTIONS}
        checkedOptions={[maxAge]}
        getLabel={getAgeLabel}
        onPress={(age) => updateFilters({ maxAge: age })}
      />
      <ChipGroup
        label={t('progress.preference')}
        options={PREFERENCES}
        checkedOptions={preferences}
        getLabel={(preference) => t(`trial.preference.${preference}`)}
        onPress={(preference) =>
          updateFilters({ preferences: toggleItem(preferences, preference) })
        }
      />
      <ChipGroup
        label={t('progress.category')}
        options={FOOD_CATEGORIES}
        checkedOptions={categories}
        getLabel={(category) => t(`food.category.${category}`)}
        onPress={(category) => updateFilters({ categories: toggleItem(categories, category) })}
      />
    </Sheet>
  );
}

interface FilterSheetFooterProps {
  matchCount: number;
  onReset: () => void;
  onApply: () => void;
}

function FilterSheetFooter({ matchCount, onReset, onApply }: FilterSheetFooterProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useBottomSheet();

  function applyAndClose(): void {
    sheet.forceClose();
    onApply();
  }

  return (
    <Row gap="md">
      <Button variant="secondary" label={t('progress.reset')} onPress={onReset} />
      <Button
        label={t('progress.apply', { count: matchCount })}
        onPress={applyAndClose}
        style={styles.applyButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  applyButton: { flex: 1 },
});
