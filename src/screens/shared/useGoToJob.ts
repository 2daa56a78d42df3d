import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useStartJob } from '../../state/jobs';
import type { RootRoutes } from './routes';
import { useAction, type Action } from './useAction';
import { useWords } from './words';

/** Going back from a job skips the steps that led to it. */
const steps: string[] = [
  'NewJob',
  'PickVehicle',
  'NewCustomer',
  'EditVehicle',
  'Job',
] satisfies (keyof RootRoutes)[];

export function useGoToJob(): (id: string) => void {
  const root = use(NavigationContainerRefContext);
  return (id) => {
    const state = root?.getRootState();
    if (!root || !state) return;
    const routes = [
      ...state.routes.filter(({ name }) => !steps.includes(name)),
      { name: 'Job', key: `job-${id}`, params: { id } },
    ];
    root.dispatch({
      ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
      target: state.key,
    });
  };
}

export function useStartJobOn(): Action<[vehicleId: string]> {
  const startJob = useStartJob();
  const goToJob = useGoToJob();
  return useAction(
    async (vehicleId) => goToJob(await startJob({ vehicleId })),
    useWords()('newJob.notStarted'),
  );
}
