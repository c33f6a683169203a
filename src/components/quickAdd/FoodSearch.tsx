import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodImage } from '@/components/food/FoodImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PlusIcon, SearchIcon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { SearchField } from '@/components/ui/SearchField';
import { FOODS } from '@/domain/atlas';
import { searchFoods } from '@/domain/foodSearch';
import { SIZE, SPACING } from '@/theme/tokens';

const MAX_RESULT_COUNT = 8;

/** The height of the results that stay visible above the keyboard. */
export const VISIBLE_RESULTS_HEIGHT = 3 * SIZE.touchTarget;

export interface FoodSearchToggleProps {
  isSearchOpen: boolean;
  onSearchOpenChange: (isSearchOpen: boolean) => void;
}

interface FoodSearchProps extends FoodSearchToggleProps {
  /** The text of the button that opens the search. */
  label: string;
  onPickFood: (foodId: string) => void;
}

/** Stays open after a pick, so that several foods can be added in a row. */
export function FoodSearch({
  label,
  isSearchOpen,
  onSearchOpenChange,
  onPickFood,
}: FoodSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  if (!isSearchOpen) {
    return (
      <PressableScale
        role="button"
        aria-label={label}
        onPress={() => onSearchOpenChange(true)}
        style={[styles.row, styles.openButton]}
      >
        <Icon icon={SearchIcon} color="primary" />
        <AppText variant="bodyStrong" color="primary">
          {label}
        </AppText>
      </PressableScale>
    );
  }

  const hasQuery = query.trim() !== '';
  const results = hasQuery ? searchFoods(query, FOODS).slice(0, MAX_RESULT_COUNT) : [];

  function pickFood(foodId: string): void {
    onPickFood(foodId);
    setQuery('');
  }

  return (
    <View style={hasQuery && styles.searchWithResults}>
      <SearchField
        variant="bare"
        label={t('atlas.search')}
        value={query}
        onChangeText={setQuery}
        onBlur={() => onSearchOpenChange(hasQuery)}
        autoFocus
      />
      {results.map((food) => (
        <PressableScale
          key={food.id}
          role="button"
          aria-label={t('quickAdd.addFoodLabel', { name: food.name })}
          onPress={() => pickFood(food.id)}
          style={styles.row}
        >
          <FoodImage foodId={food.id} size={32} />
          <AppText variant="bodyStrong" style={styles.name}>
            {food.name}
          </AppText>
          <Icon icon={PlusIcon} color="primary" />
        </PressableScale>
      ))}
      {hasQuery && results.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('quickAdd.noSearchResults')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  openButton: { paddingVertical: SPACING.lg },
  searchWithResults: { paddingBottom: SPACING.md },
  name: { flex: 1 },
});
