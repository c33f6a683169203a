import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row wrap style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0, paddingTop: SPACING.xs },
});
