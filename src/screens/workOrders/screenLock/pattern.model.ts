import type { Point } from '../../attachments/components/DrawingSurface';

const COLUMN_COUNT = 3;
const CELL_SIZE = 100;
/** Small enough for a diagonal stroke to pass between two dots. */
const HIT_RADIUS = 32;

export const PATTERN_SIZE = COLUMN_COUNT * CELL_SIZE;
export const PATTERN_DOTS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

export function getDotCenter(dot: string): Point {
  const index = PATTERN_DOTS.indexOf(dot);
  return {
    x: ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE,
    y: (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE,
  };
}

function findUnusedDot(pattern: string, point: Point): string | undefined {
  return PATTERN_DOTS.find((dot) => {
    const { x, y } = getDotCenter(dot);
    return !pattern.includes(dot) && Math.hypot(x - point.x, y - point.y) <= HIT_RADIUS;
  });
}

/** Adds the dot at `point` to `pattern`. As on Android, a dot that the line crosses comes first. */
export function extendPattern(pattern: string, point: Point): string {
  const dot = findUnusedDot(pattern, point);
  if (!dot) return pattern;
  if (pattern === '') return dot;
  const [start, end] = [getDotCenter(pattern.slice(-1)), getDotCenter(dot)];
  const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return pattern + (findUnusedDot(pattern, midpoint) ?? '') + dot;
}
