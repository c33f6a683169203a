import { Image } from 'expo-image';
import type { ReactElement } from 'react';

interface ArtworkProps {
  /** A bundled image from `@assets/images`. */
  source: number;
  size: number;
  /** Identifies the image in a recycled list cell, which must not show its previous image. */
  recyclingKey?: string;
}

/** A decorative picture. The text beside it names what it shows. */
export function Artwork({ source, size, recyclingKey }: ArtworkProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={recyclingKey}
      accessible={false}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}
