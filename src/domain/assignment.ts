import type { Chore } from './types';

type Assignment = Pick<Chore, 'assignmentMode' | 'assignees'>;

/** Nobody can claim such a chore. It results from deleting its last assignee. */
export function isUnassigned({ assignmentMode, assignees }: Assignment): boolean {
  return assignmentMode !== 'all' && assignees.length === 0;
}

/** Returns the ids of the children who may claim one occurrence, or `all` when any child may. */
export function getOccurrenceAssignees(
  { assignmentMode, assignees }: Assignment,
  occurrenceIndex: number,
): string[] | 'all' {
  switch (assignmentMode) {
    case 'all':
      return 'all';
    case 'specific':
      return assignees;
    case 'rotation': {
      const assignee = assignees[occurrenceIndex % assignees.length];
      return assignee === undefined ? [] : [assignee];
    }
  }
}
