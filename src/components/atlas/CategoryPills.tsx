import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodImage } from '@/components/food/FoodImage';
import { Pill } from '@/components/ui/Pill';
import { PillScroller } from '@/components/ui/PillScroller';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/atlas';

const CATEGORY_FOOD_IDS: Record<FoodCategory, string> = {
  vegetables: 'carrot',
  fruits: 'apple',
  grains: 'oat',
  legumes: 'kidney-bean',
  nutsSeeds: 'peanut',
  seafood: 'salmon',
  meat: 'chicken',
  eggsDairy: 'egg',
  oils: 'olive-oil',
};

interface CategoryPillsProps {
  /** Null selects every category. */
  selectedCategory: FoodCategory | null;
  onSelect: (category: FoodCategory | null) => void;
}

export const CategoryPills = memo(function CategoryPills({
  selectedCategory,
  onSelect,
}: CategoryPillsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PillScroller role="radiogroup" aria-label={t('progress.category')}>
      <Pill
        label={t('atlas.allCategories')}
        isSelected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {FOOD_CATEGORIES.map((category) => (
        <Pill
          key={category}
          label={t(`food.category.${category}`)}
          leading={<FoodImage foodId={CATEGORY_FOOD_IDS[category]} size={22} />}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </PillScroller>
  );
});
