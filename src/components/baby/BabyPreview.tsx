import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HERO_DISC_SIZE, HeroCard } from '@/components/ui/HeroCard';
import { MAX_BABY_NAME_LENGTH } from '@/domain/limits';
import { truncateText } from '@/domain/text';
import { parseBaby, type BabyValues } from '@/forms/babyForm';
import { useToday } from '@/hooks/useToday';
import { formatAge } from '@/i18n/formatters';
import { useTheme } from '@/theme/useTheme';

import { BabyAvatar } from './BabyAvatar';

/** Shows the profile as the user fills in the Baby Editor. */
export function BabyPreview(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const baby = useWatch({ compute: (values: BabyValues) => parseBaby(values) });
  return (
    <HeroCard
      artwork={<BabyAvatar baby={baby} size={HERO_DISC_SIZE} color={colors.surface} />}
      title={truncateText(baby.name, MAX_BABY_NAME_LENGTH) || t('baby.previewName')}
      subtitle={baby.birthDate ? formatAge(baby.birthDate, today) : t('baby.previewAge')}
    />
  );
}
