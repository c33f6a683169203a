import type { ReactElement, ReactNode } from 'react';

import type { TrialStatus } from '@/domain/foodStatus';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { MediaBlock } from './MediaBlock';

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
      <MediaBlock
        gap="md"
        media={
          icon ? (
            <Icon icon={icon} size={26} color={tone ?? 'textSecondary'} strokeWidth={2} />
          ) : (
            leading
          )
        }
      >
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={tone ?? 'textSecondary'}>
          {message}
        </AppText>
      </MediaBlock>
      {footer}
    </Card>
  );
}
