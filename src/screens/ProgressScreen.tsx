import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddBabyPrompt } from '@/components/baby/AddBabyPrompt';
import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { ActiveFilterChips } from '@/components/progress/ActiveFilterChips';
import { FilterButton } from '@/components/progress/FilterButton';
import { ProgressEmptyState } from '@/components/progress/ProgressEmptyState';
import { ProgressGrid } from '@/components/progress/ProgressGrid';
import { StatusCountTiles } from '@/components/progress/StatusCountTiles';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { getAgeInMonths } from '@/domain/age';
import { countStatuses } from '@/domain/foodStatus';
import {
  EMPTY_FILTERS,
  filterProgress,
  getMaxAgeMonths,
  type ProgressFilters,
} from '@/domain/progressFilters';
import type { Baby } from '@/domain/records';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/formatters';
import type { TabScreenProps } from '@/navigation/routes';
import { selectActiveBaby, selectAtlasProgress } from '@/store/selectors';
import { SPACING } from '@/theme/tokens';

export function ProgressScreen({ route, navigation }: TabScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const baby = useAppSelector(selectActiveBaby);
  if (!baby) return <AddBabyPrompt header={<TabHeader title={t('progress.title')} />} />;
  return (
    <ProgressBoard
      baby={baby}
      filters={route.params?.filters ?? EMPTY_FILTERS}
      onFiltersChange={(filters) => navigation.setParams({ filters })}
    />
  );
}

interface ProgressBoardProps {
  baby: Baby;
  filters: ProgressFilters;
  onFiltersChange: (filters: ProgressFilters) => void;
}

function ProgressBoard({ baby, filters, onFiltersChange }: ProgressBoardProps): ReactElement {
  const { t } = useTranslation();
  const ageMonths = getAgeInMonths(baby.birthDate, useToday());
  const atlasProgress = useAppSelector((state) => selectAtlasProgress(state, baby.id));
  const foods = useMemo(
    () => filterProgress(atlasProgress, filters, ageMonths),
    [atlasProgress, filters, ageMonths],
  );

  return (
    <Screen
      layout="list"
      header={
        <TabHeader
          title={t('progress.title')}
          subtitle={joinDetails(baby.name, t('common.foodCount', { count: foods.length }))}
          trailing={
            <FilterButton
              appliedFilters={filters}
              babyName={baby.name}
              countMatches={(draftFilters) =>
                filterProgress(atlasProgress, draftFilters, ageMonths).length
              }
              onApply={onFiltersChange}
            />
          }
        />
      }
    >
      <ProgressGrid
        foods={foods}
        scrollResetKey={filters}
        header={
          <Column gap="md" style={styles.listHeader}>
            <ActiveFilterChips
              filters={filters}
              babyAgeMonths={ageMonths}
              onChange={onFiltersChange}
            />
            {foods.length > 0 && <StatusCountTiles counts={countStatuses(foods)} />}
            <StatusDisclaimer />
          </Column>
        }
        emptyState={
          <ProgressEmptyState
            maxAgeMonths={getMaxAgeMonths(filters, ageMonths)}
            onClearFilters={() => onFiltersChange(EMPTY_FILTERS)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.xs },
});
