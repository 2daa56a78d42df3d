import { sql } from 'kysely';

/** Whether the enclosing query's `job` has a finished correction, which counts in its place. */
export const isReplaced = sql<0 | 1>`EXISTS (
  SELECT 1 FROM job AS correction WHERE correction.correctsJobId = job.id AND correction.finishedAt IS NOT NULL
)`;

export const isCounted = sql<boolean>`(job.takingsAt IS NOT NULL AND NOT ${isReplaced})`;
