const SEGMENT_GAP = 4;

/** `fraction` runs clockwise from 0 at the top to 1, around the origin. */
export function getRingPoint(radius: number, fraction: number) {
  const angle = 2 * Math.PI * fraction;
  return { cx: radius * Math.sin(angle), cy: -radius * Math.cos(angle) };
}

/** Shortens the arc so that its round caps stay inside the range. A short range becomes a dot. */
export function buildArcPath(
  radius: number,
  startFraction: number,
  endFraction: number,
  strokeWidth: number,
): string {
  const capFraction = (strokeWidth + SEGMENT_GAP) / (2 * Math.PI * radius);
  const span = Math.max(endFraction - startFraction - capFraction, 0.001);
  const middle = (startFraction + endFraction) / 2;
  const start = getRingPoint(radius, middle - span / 2);
  const end = getRingPoint(radius, middle + span / 2);
  return `M${start.cx} ${start.cy}A${radius} ${radius} 0 ${span > 0.5 ? 1 : 0} 1 ${end.cx} ${end.cy}`;
}
