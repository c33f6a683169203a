import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PREFERENCE_ICONS } from '@/components/trial/preferenceIcons';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column, Row } from '@/components/ui/Stack';
import type { Trial } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { formatRelativeDate, joinDetails, joinLabelParts } from '@/i18n/formatters';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function TrialRow({ trial, onPress }: { trial: Trial; onPress: () => void }): ReactElement {
  const { colors, status } = useTheme();
  const date = formatRelativeDate(trial.date, 'weekday', useToday());
  const preference = t(`trial.preference.${trial.preference}`);
  const details = joinDetails(t(`trial.amount.${trial.amount}`), trial.dishName);
  const reaction =
    trial.possibleReaction &&
    [t('food.status.reaction'), trial.reactionNotes].filter(Boolean).join(': ');
  const labelParts = [
    t('trial.title', { trialNumber: trial.trialNumber }),
    date,
    preference,
    details,
    reaction,
    trial.notes,
  ];

  return (
    <PressableScale
      role="button"
      aria-label={joinLabelParts(labelParts)}
      onPress={onPress}
      style={styles.row}
    >
      <Circle
        size={34}
        color={reaction ? status.reaction.background : colors.primaryMuted}
        style={styles.number}
      >
        <AppText
          variant="secondaryStrong"
          color={reaction ? 'reaction' : 'onPrimaryMuted'}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {trial.trialNumber}
        </AppText>
      </Circle>
      <Column fill style={styles.text}>
        <Row wrap style={styles.titleRow}>
          <AppText variant="bodyStrong">{date}</AppText>
          <Row gap="xs">
            <Icon icon={PREFERENCE_ICONS[trial.preference]} size={17} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {preference}
            </AppText>
          </Row>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {reaction && (
          <AppText variant="label" color="reaction">
            {reaction}
          </AppText>
        )}
        {trial.notes !== null && <AppText variant="secondary">{trial.notes}</AppText>}
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  number: { marginTop: SPACING.xs },
  text: { gap: 2 },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
});
