import { getFoodName } from '@/domain/atlas';
import type { CalendarDate } from '@/domain/calendarDate';
import { getReactionRecords, type ReactionRecord } from '@/domain/reactions';
import type { Baby, Trial } from '@/domain/records';
import { getTriedFoods, type TriedFood } from '@/domain/triedFoods';
import { t } from '@/i18n';
import { formatAge, formatDate, joinDetails } from '@/i18n/formatters';

import { html, type Html } from './html';
import { REPORT_STYLES } from './reportStyles';

function renderLabeledText(label: string, text: string | null): Html | null {
  return text
    ? html`<p><span class="secondary">${label}:</span> <bdi class="verbatim">${text}</bdi></p>`
    : null;
}

function renderReaction({ trial, otherFoodIds }: ReactionRecord): Html {
  return html`<section class="reaction">
    <h3>${joinDetails(getFoodName(trial.foodId), formatDate(trial.date, 'long'))}</h3>
    ${renderLabeledText(t('trial.number'), String(trial.trialNumber))}
    ${renderLabeledText(t('trial.amountLabel'), t(`trial.amount.${trial.amount}`))}
    ${renderLabeledText(t('trial.reactionNotes'), trial.reactionNotes)}
    ${renderLabeledText(t('report.otherNotes'), trial.notes)}
    ${renderLabeledText(t('report.dish'), trial.dishName)}
    ${renderLabeledText(t('report.otherFoods'), otherFoodIds.map(getFoodName).join(', '))}
  </section>`;
}

function renderFoodRow(food: TriedFood): Html {
  return html`<tr>
    <th scope="row">${food.name}</th>
    <td>
      ${food.allergenLevel ? t(`food.allergenLevel.${food.allergenLevel}`) : t('report.unlisted')}
    </td>
    <td>${formatDate(food.firstDate, 'short')}</td>
    <td>${formatDate(food.lastDate, 'short')}</td>
    <td class="number">${food.trialCount}</td>
    <td class="number ${food.reactionCount > 0 ? 'flagged' : ''}">${food.reactionCount}</td>
  </tr>`;
}

function renderFoodTable(foods: readonly TriedFood[]): Html {
  return html`<table>
    <thead>
      <tr>
        <th>${t('report.food')}</th>
        <th>${t('progress.allergenLevel')}</th>
        <th>${t('report.firstDate')}</th>
        <th>${t('report.lastDate')}</th>
        <th class="number">${t('foodDetail.trials')}</th>
        <th class="number">${t('food.statusCount.reaction')}</th>
      </tr>
    </thead>
    <tbody>
      ${foods.map(renderFoodRow)}
    </tbody>
  </table>`;
}

/** Returns the HTML document of the doctor's report. `trials` are the trials of `baby` alone. */
export function renderReport(baby: Baby, trials: readonly Trial[], today: CalendarDate): string {
  const reactions = getReactionRecords(trials);
  const foods = getTriedFoods(trials);
  const birthDate = t('report.born', { date: formatDate(baby.birthDate, 'long') });
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.title')}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <p class="brand">${joinDetails(t('common.appName'), t('report.title'))}</p>
          <h1>${baby.name}</h1>
          <p>${joinDetails(birthDate, formatAge(baby.birthDate, today))}</p>
          <p class="secondary">${t('report.created', { date: formatDate(today, 'long') })}</p>
        </header>
        <h2>${t('report.reactions', { reactionCount: reactions.length })}</h2>
        ${reactions.length > 0 ? reactions.map(renderReaction) : html`<p>${t('reactions.emptyTitle')}</p>`}
        <h2>${t('report.foods', { foodCount: foods.length })}</h2>
        ${foods.length > 0 ? renderFoodTable(foods) : html`<p>${t('report.noFoods')}</p>`}
        <footer>${t('report.disclaimer')}</footer>
      </body>
    </html>`.markup;
}
