import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { isUnassigned } from '@/domain/assignment';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChildren } from '@/services/children';

import { toggleItem } from './toggleItem';
import type { ChoreFormControl } from './types';

const ANY_CHILD_OPTION = '';

export function AssignmentFields({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const children = useServiceQuery(listChildren);
  const { field: mode } = useController({ control, name: 'assignmentMode' });
  const { field: assignees } = useController({ control, name: 'assignees' });
  const hasNoAssignee = isUnassigned({ assignmentMode: mode.value, assignees: assignees.value });

  function selectOption(option: string): void {
    const childIds = option === ANY_CHILD_OPTION ? [] : toggleItem(assignees.value, option);
    assignees.onChange(childIds);
    if (childIds.length === 0) {
      mode.onChange('all');
    } else if (mode.value === 'all') {
      mode.onChange('specific');
    }
  }

  return (
    <Field label={t('choreEditor.assignees')} error={hasNoAssignee ? t('validation.assigneeRequired') : undefined}>
      <ChipGroup
        label={t('choreEditor.assignees')}
        mode="checkbox"
        layout="wrap"
        options={[
          { value: ANY_CHILD_OPTION, label: t('chores.anyChild') },
          ...children.map((child) => ({ value: child.id, label: child.name, emoji: child.avatar })),
        ]}
        selectedValues={mode.value === 'all' ? [ANY_CHILD_OPTION] : assignees.value}
        onSelect={selectOption}
      />
    </Field>
  );
}
