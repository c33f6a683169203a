import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Stack';
import { toggleItem } from '@/domain/collections';
import type { QuickAddValues } from '@/forms/quickAddForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectBabies } from '@/store/selectors';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { useTickedBabies } from './useQuickAddSelection';

/** Renders nothing when the only baby is ticked. */
export function BabyCheckboxes(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const babies = useAppSelector(selectBabies);
  const tickedBabies = useTickedBabies();
  // A birth date limits the trial date, so the date is validated again with this field.
  const { field } = useController<QuickAddValues, 'babyIds'>({
    name: 'babyIds',
    rules: { deps: 'date' },
  });
  if (babies.length === 1 && tickedBabies.length === 1) return null;

  return (
    <Row wrap role="group" aria-label={t('quickAdd.babies')}>
      <AppText variant="secondaryStrong" style={styles.title}>
        {t('quickAdd.babies')}
      </AppText>
      {babies.map((baby) => {
        const isChecked = tickedBabies.includes(baby);
        return (
          <PressableScale
            key={baby.id}
            role="checkbox"
            aria-label={baby.name}
            aria-checked={isChecked}
            onPress={() => field.onChange(toggleItem(field.value, baby.id))}
            style={styles.checkbox}
          >
            <CheckMark isChecked={isChecked} shape="square" />
            <AppText variant="secondaryStrong">{baby.name}</AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { flexGrow: 1 },
  checkbox: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
