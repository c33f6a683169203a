import type { Trial } from '@/domain/records';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { renderReport } from './renderReport';

function renderTrials(fieldsList: Partial<Trial>[], name = 'Mia'): string {
  return renderReport(createBabyRecord({ name }), fieldsList.map(createTrialRecord), '2026-03-09');
}

/** Returns the text of each `tagName` element, with whitespace collapsed. */
function getElementTexts(markup: string, tagName: string): string[] {
  const elements = markup.match(new RegExp(`<${tagName}\\b.*?</${tagName}>`, 'gs')) ?? [];
  return elements.map((element) => element.replace(/(<[^>]+>|\s)+/g, ' ').trim());
}

describe('renderReport', () => {
  it('gives the name, birth date, age and disclaimer when there are no trials', () => {
    const [text] = getElementTexts(renderTrials([]), 'body');
    expect(text).toContain('Mia Born July 1, 2025 · 8 months');
    expect(text).toContain('No possible reactions recorded');
    expect(text).toContain('It gives no diagnosis');
  });

  it('lists the reactions newest first', () => {
    const markup = renderTrials([
      { foodId: 'egg', date: '2026-03-01', possibleReaction: true },
      { foodId: 'pear', date: '2026-03-02' },
      { foodId: 'not-in-atlas', date: '2026-03-03', possibleReaction: true },
    ]);
    expect(getElementTexts(markup, 'h3')).toEqual([
      'not-in-atlas · March 3, 2026',
      'Egg · March 1, 2026',
    ]);
  });

  it('gives the amount, notes and other foods of a reaction', () => {
    const markup = renderTrials([
      { foodId: 'egg', amount: 'tiny', possibleReaction: true, reactionNotes: 'Rash on chin' },
      { foodId: 'pear' },
      { foodId: 'banana' },
    ]);
    expect(getElementTexts(markup, 'section')[0]).toMatch(/Tiny .*Rash on chin .*Banana, Pear$/);
  });

  it('lists higher-allergen foods first, then by name', () => {
    const foodIds = ['not-in-atlas', 'pear', 'wheat', 'carrot', 'egg'];
    const [, ...rows] = getElementTexts(renderTrials(foodIds.map((foodId) => ({ foodId }))), 'tr');
    expect(rows.map((row) => row.split(' ')[0])).toEqual([
      'Egg',
      'Wheat',
      'Carrot',
      'Pear',
      'not-in-atlas',
    ]);
  });

  it('gives the first date, last date, trial count and reaction count of a food', () => {
    const markup = renderTrials([
      { date: '2026-02-01', possibleReaction: true },
      { date: '2026-03-05' },
      { date: '2025-12-31' },
    ]);
    expect(getElementTexts(markup, 'tr')[1]).toContain('Dec 31, 2025 Mar 5, 2026 3 1');
  });

  describe.each([
    ['<b>rash</b> & hives', '&lt;b&gt;rash&lt;/b&gt; &amp; hives'],
    ['{{name}}', '{{name}}'],
    ['$t(report.title)', '$t(report.title)'],
  ])('keeps %s as text', (text, expected) => {
    it.each(['reactionNotes', 'notes', 'dishName', 'foodId'])('in %s', (fieldName) => {
      const markup = renderTrials([{ possibleReaction: true, [fieldName]: text }]);
      expect(markup).toContain(expected);
      expect(markup).not.toContain('<b>');
    });

    it('in the name', () => {
      expect(getElementTexts(renderTrials([], text), 'h1')).toEqual([expected]);
    });
  });
});
