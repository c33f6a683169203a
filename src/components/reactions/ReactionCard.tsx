import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FoodCircle } from '@/components/food/FoodImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import {
  ChevronRightIcon,
  PencilLineIcon,
  SoupIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column, Row } from '@/components/ui/Stack';
import { getFoodName } from '@/domain/atlas';
import type { ReactionRecord } from '@/domain/reactions';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { formatList, formatRelativeDate, joinDetails, joinLabelParts } from '@/i18n/formatters';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

interface ReactionCardProps {
  record: ReactionRecord;
  onPress: (foodId: string) => void;
}

export function ReactionCard({
  record: { trial, otherFoodIds },
  onPress,
}: ReactionCardProps): ReactElement {
  const styles = useStyles();
  const foodName = getFoodName(trial.foodId);
  const details = joinDetails(
    formatRelativeDate(trial.date, 'long', useToday()),
    t('trial.title', { trialNumber: trial.trialNumber }),
    t(`trial.amount.${trial.amount}`),
  );
  const mealDescription = describeMeal();

  function describeMeal(): string | null {
    const { dishName } = trial;
    if (otherFoodIds.length === 0) return dishName;
    const foods = formatList(otherFoodIds.map((foodId) => getFoodName(foodId).toLowerCase()));
    return dishName
      ? t('reactions.mealWithOtherFoods', { dishName, foods })
      : t('reactions.otherFoods', { foods });
  }

  const labelParts = [foodName, details, trial.reactionNotes, trial.notes, mealDescription];
  return (
    <PressableScale
      role="button"
      aria-label={joinLabelParts(labelParts)}
      onPress={() => onPress(trial.foodId)}
      style={styles.item}
    >
      <Card style={styles.card}>
        <ListRow
          leading={<FoodCircle foodId={trial.foodId} size={44} />}
          title={foodName}
          subtitle={details}
          trailing={<Icon icon={ChevronRightIcon} color="textSecondary" />}
        />
        <Column gap="sm">
          <View style={styles.reactionNotes}>
            <AppText variant="label" color="reaction">
              {trial.reactionNotes ?? t('reactions.noNotes')}
            </AppText>
          </View>
          {trial.notes !== null && <DetailRow icon={PencilLineIcon} text={trial.notes} />}
          {mealDescription !== null && <DetailRow icon={SoupIcon} text={mealDescription} />}
        </Column>
      </Card>
    </PressableScale>
  );
}

function DetailRow({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ status }) => ({
  item: { marginBottom: SPACING.md },
  card: { gap: 0, paddingTop: SPACING.xs },
  reactionNotes: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: status.reaction.background,
  },
}));
