import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { FOODS, type Food } from '@/domain/atlas';
import { PALETTES } from '@/theme/palettes';

const COLUMN_COUNT = 14;
const CELL_WIDTH_PX = 112;
const CELL_HEIGHT_PX = 124;
const IMAGE_SIZE_PX = 72;
const COLORS = PALETTES.sweetPea.light;

async function renderCell(food: Food, index: number): Promise<string> {
  const centerX = ((index % COLUMN_COUNT) + 0.5) * CELL_WIDTH_PX;
  const centerY = (Math.floor(index / COLUMN_COUNT) + 0.44) * CELL_HEIGHT_PX;
  const svgBase64 = await readFile(`assets/foods/${food.id}.svg`, 'base64');
  return `<g transform="translate(${centerX} ${centerY})">
    <circle r="46" fill="${COLORS.surfaceMuted}"/>
    <image x="${-IMAGE_SIZE_PX / 2}" y="${-IMAGE_SIZE_PX / 2}" width="${IMAGE_SIZE_PX}"
      height="${IMAGE_SIZE_PX}" href="data:image/svg+xml;base64,${svgBase64}"/>
    <text y="62" text-anchor="middle" font-family="sans-serif" font-size="11"
      fill="${COLORS.text}">${food.name}</text>
  </g>`;
}

/** Writes one PNG that shows every food's illustration above its name. */
export async function writeContactSheet(outputPath: string): Promise<void> {
  const cells = await Promise.all(FOODS.map(renderCell));
  const width = COLUMN_COUNT * CELL_WIDTH_PX;
  const height = Math.ceil(FOODS.length / COLUMN_COUNT) * CELL_HEIGHT_PX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${cells.join('')}
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: COLORS.surface })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}
