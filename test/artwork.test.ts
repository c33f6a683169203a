import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FOODS } from '@/domain/atlas';
import { groupBy } from '@/domain/collections';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const MAX_SVG_BYTES = 2048;
const FOOD_IDS = FOODS.map(({ id }) => id);

function readAsset(relativePath: string): Buffer {
  return readFileSync(path.join(ASSETS_DIRECTORY, relativePath));
}

describe.each([
  ['svg', 'foods'],
  ['png', 'images/foods'],
])('the %s food pictures', (extension, directory) => {
  it('match the atlas one to one', () => {
    const fileNames = readdirSync(path.join(ASSETS_DIRECTORY, directory)).filter((name) =>
      name.endsWith(extension),
    );
    expect(fileNames.sort()).toEqual(FOOD_IDS.map((id) => `${id}.${extension}`).sort());
  });

  it('are all different', () => {
    const idsByContent = groupBy(FOOD_IDS, (id) =>
      readAsset(`${directory}/${id}.${extension}`).toString('base64'),
    );
    expect([...idsByContent.values()].filter((ids) => ids.length > 1)).toEqual([]);
  });
});

describe('the image index', () => {
  it('maps every food to its own PNG', () => {
    const source = readAsset('images/index.ts').toString();
    expect(
      FOOD_IDS.filter((id) => !source.includes(`'${id}': require('./foods/${id}.png')`)),
    ).toEqual([]);
  });
});

describe('every food SVG', () => {
  it('is under 2 KB', () => {
    expect(FOOD_IDS.filter((id) => readAsset(`foods/${id}.svg`).length >= MAX_SVG_BYTES)).toEqual(
      [],
    );
  });

  it('has no text, gradient or filter', () => {
    const forbiddenPattern = /<text|Gradient|filter/;
    expect(
      FOOD_IDS.filter((id) => forbiddenPattern.test(readAsset(`foods/${id}.svg`).toString())),
    ).toEqual([]);
  });
});
