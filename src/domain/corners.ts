/** Physical positions. What they are called in each region is wording. */
export const positions = ['FL', 'FR', 'RL', 'RR'] as const;
export type Position = (typeof positions)[number];

export const actions = ['replaced', 'repaired', 'rotated', 'inspected', 'pressure_only'] as const;
export type Action = (typeof actions)[number];

export const axlePartner: Record<Position, Position> = { FL: 'FR', FR: 'FL', RL: 'RR', RR: 'RL' };

export const otherPositions = (position: Position): Position[] =>
  positions.filter((other) => other !== position);

export const isLeft = (position: Position): boolean => position === 'FL' || position === 'RL';

/** These take the wheel off, so it has been torqued back on. */
export const needsTorque = (action: Action): boolean =>
  action === 'replaced' || action === 'repaired' || action === 'rotated';
