import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasList } from '@/components/atlas/AtlasList';
import { AddBabyPrompt } from '@/components/baby/AddBabyPrompt';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import type { FoodCategory } from '@/domain/atlas';
import { searchProgress } from '@/domain/progressFilters';
import type { Baby } from '@/domain/records';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { selectActiveBaby, selectAtlasProgress } from '@/store/selectors';

export function FoodAtlasScreen(): ReactElement {
  const { t } = useTranslation();
  const baby = useAppSelector(selectActiveBaby);
  return baby ? (
    <FoodAtlas baby={baby} />
  ) : (
    <AddBabyPrompt header={<TabHeader title={t('atlas.title')} />} />
  );
}

function FoodAtlas({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The field shows each keystroke at once, and the list follows.
  const deferredQuery = useDeferredValue(query);
  const [category, setCategory] = useState<FoodCategory | null>(null);
  const atlasProgress = useAppSelector((state) => selectAtlasProgress(state, baby.id));
  const foods = useMemo(
    () => searchProgress(atlasProgress, deferredQuery, category),
    [atlasProgress, deferredQuery, category],
  );

  const showAllFoods = useCallback(() => {
    setQuery('');
    setCategory(null);
  }, []);

  return (
    <Screen
      layout="list"
      header={
        <>
          <TabHeader
            title={t('atlas.title')}
            subtitle={joinDetails(baby.name, t('common.foodCount', { count: foods.length }))}
          />
          <SearchField label={t('atlas.search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <AtlasList
        foods={foods}
        query={deferredQuery}
        category={category}
        onSelectCategory={setCategory}
        onShowAll={showAllFoods}
      />
    </Screen>
  );
}
