import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodCircle } from '@/components/food/FoodImage';
import { Divider } from '@/components/ui/Card';
import { PressableListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getFoodName } from '@/domain/atlas';
import type { Meal } from '@/domain/meals';
import type { Trial } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useTrialDeletion } from '@/hooks/useTrialDeletion';
import { formatRelativeDate, joinDetails } from '@/i18n/formatters';

import { MealSheetFooter } from './MealSheetFooter';

export function MealSheet({ meal, onClose }: { meal: Meal; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const removeTrials = useTrialDeletion();

  function openTrial(trial: Trial): void {
    onClose();
    navigation.navigate('TrialEditor', { babyId: trial.babyId, foodId: trial.foodId, trial });
  }

  function openReactionForm(): void {
    onClose();
    navigation.navigate('MealReaction', { meal });
  }

  function deleteMeal(): void {
    onClose();
    removeTrials(meal.trials);
  }

  return (
    <Sheet
      title={meal.name}
      subtitle={formatRelativeDate(meal.date, 'weekday', today)}
      onClose={onClose}
      footer={
        <MealSheetFooter meal={meal} onAddReaction={openReactionForm} onDelete={deleteMeal} />
      }
    >
      <View>
        {meal.trials.map((trial) => (
          <View key={trial.id}>
            <Divider />
            <PressableListRow
              leading={<FoodCircle foodId={trial.foodId} size={44} />}
              title={getFoodName(trial.foodId)}
              subtitle={joinDetails(
                t('trial.title', { trialNumber: trial.trialNumber }),
                t(`trial.amount.${trial.amount}`),
                trial.possibleReaction
                  ? t('food.status.reaction')
                  : t(`trial.preference.${trial.preference}`),
              )}
              subtitleColor={trial.possibleReaction ? 'reaction' : undefined}
              onPress={() => openTrial(trial)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
