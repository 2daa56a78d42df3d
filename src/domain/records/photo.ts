import * as z from 'zod';
import { id, instant, mediaName } from './fields';

export const stages = ['arrival', 'completion'] as const;
export type Stage = (typeof stages)[number];

export const photoSchema = z.object({
  id,
  jobId: id,
  stage: z.enum(stages),
  path: mediaName,
  takenAt: instant,
});
export type Photo = z.infer<typeof photoSchema>;
