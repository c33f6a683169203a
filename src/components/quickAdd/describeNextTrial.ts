import type { CalendarDate } from '@/domain/calendarDate';
import type { NextTrialPreview } from '@/domain/nextTrial';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/i18n/formatters';
import type { ColorToken } from '@/theme/theme';

export interface DetailLine {
  text: string;
  color: ColorToken;
}

/** Returns the lines below a food's name in Quick Add. `date` is the date in the form. */
export function describeNextTrial(
  preview: NextTrialPreview,
  date: CalendarDate,
  today: CalendarDate,
): DetailLine[] {
  const { trialNumber, willBeChecked, isDateAlreadyLogged, lastReactionDate } = preview;
  const title = trialNumber === 1 ? t('quickAdd.firstTrial') : t('trial.title', { trialNumber });
  const lines: DetailLine[] = [
    {
      text: joinDetails(title, willBeChecked && t('quickAdd.willBeChecked')),
      color: 'textSecondary',
    },
  ];
  if (lastReactionDate) {
    const text = t('quickAdd.earlierReaction', {
      date: formatDate(lastReactionDate, 'short', today),
    });
    lines.push({ text, color: 'reaction' });
  }
  if (isDateAlreadyLogged) {
    const text =
      date === today
        ? t('quickAdd.alreadyLoggedToday')
        : t('quickAdd.alreadyLogged', { date: formatDate(date, 'short', today) });
    lines.push({ text, color: 'inProgress' });
  }
  return lines;
}
