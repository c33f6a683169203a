import type { ReactElement, ReactNode } from 'react';

import type { TrialStatus } from '@/domain/foodStatus';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column, Row } from './Stack';

interface NoticeProps {
  icon?: IconComponent;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  title?: string;
  message: string;
  footer?: ReactNode;
  /** Tints the card with the colors of this status. */
  tone?: TrialStatus;
}

export function Notice({ icon, leading, title, message, footer, tone }: NoticeProps): ReactElement {
  const { status } = useTheme();
  return (
    <Card style={tone && { backgroundColor: status[tone].background }}>
      <Row gap="md">
        {icon ? (
          <Icon icon={icon} size={26} color={tone ?? 'textSecondary'} strokeWidth={2} />
        ) : (
          leading
        )}
        <Column fill>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary" color={tone ?? 'textSecondary'}>
            {message}
          </AppText>
        </Column>
      </Row>
      {footer}
    </Card>
  );
}
