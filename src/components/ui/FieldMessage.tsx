import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CircleAlertIcon } from './icons';
import { Row } from './Stack';

interface FieldMessageProps {
  message: string | undefined;
  /** A warning does not block saving. */
  severity?: 'error' | 'warning';
}

/** The message beside a form field. Renders nothing without `message`. */
export function FieldMessage({
  message,
  severity = 'error',
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  const color = severity === 'error' ? 'reaction' : 'inProgress';
  return (
    <Row gap="xs">
      <Icon icon={CircleAlertIcon} size={16} color={color} />
      <AppText role="alert" variant="label" color={color}>
        {message}
      </AppText>
    </Row>
  );
}
