interface Arc {
  /** The width and height of the square that holds the circle. */
  size: number;
  strokeWidth: number;
  /** Degrees clockwise from the top. */
  startAngle: number;
  /** Degrees, below 360. */
  sweepAngle: number;
}

function getArcRadius({ size, strokeWidth }: Arc): number {
  return (size - strokeWidth) / 2;
}

function getArcPoint(arc: Arc, angle: number): string {
  const radians = (angle * Math.PI) / 180;
  const x = arc.size / 2 + getArcRadius(arc) * Math.sin(radians);
  const y = arc.size / 2 - getArcRadius(arc) * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path data of `arc`. */
export function getArcPath(arc: Arc): string {
  const radius = getArcRadius(arc);
  const largeArcFlag = arc.sweepAngle > 180 ? 1 : 0;
  const startPoint = getArcPoint(arc, arc.startAngle);
  const endPoint = getArcPoint(arc, arc.startAngle + arc.sweepAngle);
  return `M${startPoint} A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
}
