import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as z from 'zod';

const signatureSchema = z.object({
  strokes: z.array(z.array(z.tuple([z.number(), z.number()])).min(1)).min(1),
});

/** In points on the pad. */
export type Point = [x: number, y: number];
export type Stroke = Point[];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function boundsOf(strokes: Stroke[]): Box {
  const points = strokes.flat();
  const extreme = (axis: 0 | 1, pick: (a: number, b: number) => number): number =>
    points.reduce((best, point) => pick(best, point[axis]), points[0]?.[axis] ?? 0);
  const [x, y] = [extreme(0, Math.min), extreme(1, Math.min)];
  return { x, y, width: extreme(0, Math.max) - x, height: extreme(1, Math.max) - y };
}

/** Further than a raindrop or a resting finger wanders. */
const shortestMark = 8;
const leastInk = 20;

/** Dots are no signature, however many. A small X is one. */
export function isSignature(strokes: Stroke[]): boolean {
  const reaches = strokes.map((stroke) => {
    const { width, height } = boundsOf([stroke]);
    return Math.hypot(width, height);
  });
  return reaches.reduce((ink, reach) => (reach >= shortestMark ? ink + reach : ink), 0) >= leastInk;
}

type Curve = [controlX: number, controlY: number, endX: number, endY: number];

/** Quadratic curves from the stroke's first point through its midpoints, so that a quick hand leaves no corners. */
export const curvesOf = (stroke: Stroke): Curve[] =>
  stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    return [point[0], point[1], (point[0] + next[0]) / 2, (point[1] + next[1]) / 2];
  });

export const strokePath = (stroke: Stroke): string => `M${stroke[0]}Q${curvesOf(stroke).join('Q')}`;

export const isStrokesFile = (mediaName: string): boolean => mediaName.endsWith('.json');

export const encodeStrokes = (strokes: Stroke[]): Uint8Array =>
  utf8fromString(JSON.stringify({ strokes }));

export const decodeStrokes = (bytes: Uint8Array): Stroke[] =>
  signatureSchema.parse(JSON.parse(utf8toString(bytes))).strokes;
