import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Job, JobDetail } from '../domain/records/job';
import { createJob, type JobOrigin } from '../storage/createJob';
import { firstFinishedAfter, listJobs, type JobRow, type JobScope } from '../storage/jobLists';
import { findCorrection, getJobDetail } from '../storage/jobs';
import { usePorts } from './context';
import { usePagedRead, useRead, useReadOnce, type PagedRead, type Read } from './reads';
import { useWrites } from './writes';

export type { JobFilter, JobRow, JobScope } from '../storage/jobLists';

export const useJobList = (scope: JobScope): PagedRead<JobRow> =>
  usePagedRead(['jobs', scope], ({ db }, after) => listJobs(db, scope, after));

/** The job as it is when a screen opens it. `visit` keeps two screens on one job from sharing a read. */
export const useJobToOpen = (id: string, visit: string): Read<JobDetail> =>
  useReadOnce(['job', id, visit], ({ db }) => getJobDetail(db, id));

export const useCorrection = (id: string): Read<Job | null> =>
  useRead(['correction', id], ({ db }) => findCorrection(db, id));

export const useFirstFinishedAfter = (instant: string | null): string | null =>
  useRead(['firstFinished', instant], ({ db }) => firstFinishedAfter(db, instant)).data ?? null;

/** Gives the new job's id. One visit to a screen starts one job, however often it is tapped. */
export function useStartJob(): (origin: JobOrigin) => Promise<string> {
  const { analytics, newId } = usePorts();
  const { write } = useWrites();
  const started = useRef<string>(null);
  useFocusEffect(useCallback(() => void (started.current = null), []));
  return async (origin) => {
    const id = (started.current ??= newId());
    if (await write((book) => createJob(book, id, origin))) analytics.capture('job_created');
    return id;
  };
}
