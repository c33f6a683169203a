import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/Artwork';
import { Circle } from '@/components/ui/Circle';
import { useTheme } from '@/theme/useTheme';
import { FOOD_IMAGES, ILLUSTRATION_IMAGES } from '@assets/images';

const imagesByFoodId = new Map(Object.entries(FOOD_IMAGES));

interface FoodImageProps {
  foodId: string;
  size: number;
}

/** Shows an empty bowl for a `foodId` outside the atlas. */
export function FoodImage({ foodId, size }: FoodImageProps): ReactElement {
  const source = imagesByFoodId.get(foodId) ?? ILLUSTRATION_IMAGES['empty-bowl'];
  return <Artwork source={source} size={size} recyclingKey={foodId} />;
}

/** A `FoodImage` on a circle whose diameter is `size`. */
export function FoodCircle({
  foodId,
  size,
  color,
}: FoodImageProps & { color?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={color ?? colors.surfaceMuted}>
      <FoodImage foodId={foodId} size={Math.round(size * 0.78)} />
    </Circle>
  );
}
