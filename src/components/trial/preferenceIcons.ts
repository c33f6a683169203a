import { FrownIcon, MehIcon, SmileIcon, type IconComponent } from '@/components/ui/icons';
import type { Preference } from '@/domain/records';

export const PREFERENCE_ICONS: Record<Preference, IconComponent> = {
  liked: SmileIcon,
  neutral: MehIcon,
  disliked: FrownIcon,
};
