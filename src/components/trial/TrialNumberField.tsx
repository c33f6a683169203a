import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { Trial } from '@/domain/records';
import { isDuplicateTrialNumber } from '@/domain/trials';
import type { TrialValues } from '@/forms/trialForm';
import { SPACING } from '@/theme/tokens';

export function TrialNumberField({ otherTrials }: { otherTrials: readonly Trial[] }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TrialValues, 'trialNumber'>({ name: 'trialNumber' });
  const trialNumber = Number(field.value);
  return (
    <Column gap="sm" style={styles.field}>
      <Row>
        <AppText variant="bodyStrong" style={styles.label}>
          {t('trial.number')}
        </AppText>
        <View style={styles.input}>
          <TextField
            label={t('trial.number')}
            value={field.value}
            onChangeText={field.onChange}
            variant="number"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
      </Row>
      <FieldMessage message={fieldState.error?.message} />
      {isDuplicateTrialNumber(trialNumber, otherTrials) && (
        <FieldMessage severity="warning" message={t('trial.numberDuplicate', { trialNumber })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
  label: { flex: 1 },
  input: { width: 76 },
});
