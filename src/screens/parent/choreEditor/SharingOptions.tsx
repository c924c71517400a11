import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { MAX_CLAIMS_PER_OCCURRENCE } from '@/domain/schemas/chore';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChildren } from '@/services/children';

import type { ChoreFormControl } from './types';

const MIN_ROTATION_SIZE = 2;

/** How several children share one chore: by taking turns, or by a number of claims for each occurrence. */
export function SharingOptions({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatChildNames } = useChoreLabels();
  const childIds = useServiceQuery(listChildren).map((child) => child.id);
  const recurrence = useWatch({ control, name: 'recurrence' });
  const { field: mode } = useController({ control, name: 'assignmentMode' });
  const { field: assignees } = useController({ control, name: 'assignees' });
  const { field: maxClaims } = useController({ control, name: 'maxClaims' });
  const isRotation = mode.value === 'rotation';
  const canRotate = recurrence !== 'none' && childIds.length >= MIN_ROTATION_SIZE;

  function setRotation(isEnabled: boolean): void {
    if (isEnabled && assignees.value.length < MIN_ROTATION_SIZE) {
      assignees.onChange([...new Set([...assignees.value, ...childIds])]);
    }
    mode.onChange(isEnabled ? 'rotation' : 'specific');
  }

  return (
    <ListCard>
      {(canRotate || isRotation) && (
        <ListRow
          title={t('choreEditor.rotation')}
          subtitle={
            isRotation
              ? t('choreEditor.rotationOrder', { names: formatChildNames(assignees.value, 'and') })
              : t('choreEditor.rotationHint')
          }
          trailing={<Toggle label={t('choreEditor.rotation')} value={isRotation} onChange={setRotation} />}
        />
      )}
      {!isRotation && (
        <ListRow
          title={t('choreEditor.maxClaims')}
          subtitle={t('choreEditor.maxClaimsHint')}
          trailing={
            <Stepper
              label={t('choreEditor.maxClaims')}
              value={maxClaims.value}
              min={1}
              max={MAX_CLAIMS_PER_OCCURRENCE}
              onChange={maxClaims.onChange}
            />
          }
        />
      )}
    </ListCard>
  );
}
