import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { CloudIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatTimestamp } from '@/i18n/formatters';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { SPACING } from '@/theme/tokens';

export function SyncDetails({ onToggle }: { onToggle: (isOn: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { isEnabled, accountStatus, lastRefreshAt } = useAppSelector((state) => state.sync);
  const pendingCount = useAppSelector(selectPendingCount);
  return (
    <ListCard>
      <SwitchRow
        label={t('sync.switch')}
        leading={<IconCircle icon={CloudIcon} />}
        isOn={isEnabled}
        onToggle={onToggle}
      />
      <ValueRow label={t('sync.account')} value={t(`sync.accountStatus.${accountStatus}`)} />
      <ValueRow
        label={t('sync.lastRefresh')}
        value={lastRefreshAt ? formatTimestamp(lastRefreshAt, today) : t('sync.neverRefreshed')}
      />
      <ValueRow label={t('sync.pending')} value={t('sync.pendingCount', { count: pendingCount })} />
    </ListCard>
  );
}

function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, paddingVertical: SPACING.md },
});
