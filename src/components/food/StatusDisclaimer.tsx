import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InfoIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import type { ColorToken } from '@/theme/theme';

/** Appears once on every screen that shows a status. */
export function StatusDisclaimer({
  color = 'textSecondary',
}: {
  color?: ColorToken;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Icon icon={InfoIcon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {t('common.statusDisclaimer')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 6 },
});
