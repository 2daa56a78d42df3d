import { isFinished, type FinishedJob, type JobDetail } from '../../../domain/records/job';
import { useOpenJob } from '../../../state/openJob';

export function useFinishedJob(): JobDetail<FinishedJob> {
  const { job, ...rest } = useOpenJob(({ detail }) => detail);
  if (!isFinished(job)) throw new Error('The open job is a draft');
  return { job, ...rest };
}
