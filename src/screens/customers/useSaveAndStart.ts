import { requireCovered } from '../../domain/newJob';
import type { Customer, Vehicle } from '../../domain/records/customer';
import { useCustomerActions } from '../../state/customers';
import { useStartJob } from '../../state/jobs';
import { useNav } from '../shared/routes';
import { useGoToJob } from '../shared/useGoToJob';
import { useWords } from '../shared/words';

interface SaveAndStart {
  /** Gives the id of the job that was started, if one was wanted. */
  save(customer: Customer | null, vehicle: Vehicle | null): Promise<string | null>;
  leave(jobId: string | null): void;
  label: string;
  failureTitle: string;
}

/** The end of a form that adds a vehicle: back where it came from, or on into a job. */
export function useSaveAndStart(wantsJob: boolean = false): SaveAndStart {
  const t = useWords();
  const nav = useNav();
  const actions = useCustomerActions();
  const startJob = useStartJob();
  const goToJob = useGoToJob();
  return {
    async save(customer, vehicle) {
      // Asked first, so that a job that is refused leaves no customer behind.
      if (wantsJob && vehicle) requireCovered(vehicle);
      await actions.save(customer, vehicle);
      return wantsJob && vehicle ? startJob({ vehicleId: vehicle.id }) : null;
    },
    leave: (jobId) => (jobId ? goToJob(jobId) : nav.goBack()),
    label: t(wantsJob ? 'newJob.start' : 'common.save'),
    failureTitle: t(wantsJob ? 'newJob.notStarted' : 'common.notSaved'),
  };
}
