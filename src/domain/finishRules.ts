import { needsTorque, positions, type Position } from './corners';
import { firstProblem } from './form';
import { readCornerForm } from './forms/cornerForm';
import { jobFormOf, readJobForm } from './forms/jobForm';
import { cornerAt, type Corner } from './records/corner';
import type { JobDetail } from './records/job';
import type { Problem } from './refusal';

/** What stands in the way of Finish, and where the fitter can put it right. */
export interface Blocker {
  problem: Problem;
  position?: Position;
  field?: string;
}

export const lacksTorque = (corner: Corner | undefined): boolean =>
  corner !== undefined && needsTorque(corner.action) && corner.torqueValue === null;

/** Every rule but the signature, which is only asked for once these pass. */
export function finishBlocker({ job, vehicle, corners }: JobDetail): Blocker | null {
  if (vehicle.vehicleClass === 'excluded') return { problem: { code: 'excludedVehicle' } };

  const form = jobFormOf(job);
  for (const position of positions) {
    const unsaved = form.corners[position];
    if (unsaved) {
      const { problems } = readCornerForm(unsaved, { jobId: job.id, position }, corners);
      return { position, ...(firstProblem(problems) ?? { problem: { code: 'unsavedCorner' } }) };
    }
    if (lacksTorque(cornerAt(corners, position))) {
      return { position, field: 'torque', problem: { code: 'torqueNeeded' } };
    }
  }
  if (corners.length === 0) return { problem: { code: 'noCorners' } };
  return firstProblem(readJobForm(form, job.currency).problems);
}
