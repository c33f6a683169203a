import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { TextField } from '@/components/ui/TextField';
import type { BabyValues } from '@/forms/babyForm';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { BabyAvatar } from './BabyAvatar';

/** The empty string is the option for no emoji. */
const AVATAR_OPTIONS = ['', '🐣', '🦊', '🐻', '🐰', '🐼', '🦁', '🐨', '🐳', '🦋', '🌻', '⭐'];

export function AvatarPicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController<BabyValues, 'avatar'>({ name: 'avatar' });
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={t('baby.avatar')} style={styles.grid}>
        {AVATAR_OPTIONS.map((avatar) => (
          <PressableScale
            key={avatar}
            role="radio"
            aria-label={avatar || t('baby.noAvatar')}
            aria-checked={avatar === field.value}
            onPress={() => field.onChange(avatar)}
            style={styles.option}
          >
            <View style={[styles.outline, avatar === field.value && styles.selectedOutline]}>
              <BabyAvatar baby={{ name: '', avatar: avatar || null }} />
            </View>
          </PressableScale>
        ))}
      </View>
      <TextField
        label={t('baby.customAvatar')}
        placeholder={t('baby.customAvatar')}
        value={AVATAR_OPTIONS.includes(field.value) ? '' : field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoCorrect={false}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm, padding: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.66%', alignItems: 'center', paddingVertical: SPACING.xs },
  outline: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.surface },
  selectedOutline: { borderColor: colors.primary },
}));
