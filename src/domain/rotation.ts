import type { Chore } from './types';

export const MIN_ROTATION_SIZE = 2;

type RotationFields = Pick<Chore, 'assignmentMode' | 'assignees' | 'recurrence'>;

/** The form keeps the `rotation` mode while it does not apply, so that selecting a child again resumes it. */
export function isRotationActive({ assignmentMode, assignees, recurrence }: RotationFields): boolean {
  return assignmentMode === 'rotation' && recurrence !== 'none' && assignees.length >= MIN_ROTATION_SIZE;
}

/** An active rotation allows one claim per occurrence. An inactive one becomes a `specific` assignment. */
export function normalizeRotation<Values extends RotationFields & Pick<Chore, 'maxClaims'>>(values: Values): Values {
  if (isRotationActive(values)) {
    return { ...values, maxClaims: 1 };
  }
  return values.assignmentMode === 'rotation' ? { ...values, assignmentMode: 'specific' } : values;
}
