import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusDisclaimer } from '@/components/food/StatusDisclaimer';
import { StatusLegend } from '@/components/help/StatusLegend';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IllustratedHeroCard } from '@/components/ui/HeroCard';
import { StethoscopeIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/theme/tokens';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('help.title')} />}>
      <IllustratedHeroCard
        illustration="no-reactions"
        title={t('help.medicalTitle')}
        subtitle={t('help.medicalMessage')}
      />
      <Notice icon={StethoscopeIcon} message={t('help.consultMessage')} />

      <SectionHeader title={t('help.statusTitle')} />
      <StatusLegend />
      <StatusDisclaimer />

      {t('help.sections', { returnObjects: true }).map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <ListCard>
            {section.topics.map(({ title, text }) => (
              <Column key={title} style={styles.topic}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="secondary" color="textSecondary">
                  {text}
                </AppText>
              </Column>
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 2, paddingVertical: SPACING.lg },
});
