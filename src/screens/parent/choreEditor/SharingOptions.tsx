import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { isRotationActive, MIN_ROTATION_SIZE } from '@/domain/rotation';
import { MAX_CLAIMS_PER_OCCURRENCE } from '@/domain/schemas/chore';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { formatList } from '@/i18n/formatList';
import { listChildren } from '@/services/children';

import type { ChoreFormControl } from './types';

/** How several children share one chore: by taking turns, or by a number of claims for each occurrence. */
export function SharingOptions({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const children = useServiceQuery(listChildren);
  const recurrence = useWatch({ control, name: 'recurrence' });
  const { field: mode } = useController({ control, name: 'assignmentMode' });
  const { field: assignees } = useController({ control, name: 'assignees' });
  const { field: maxClaims } = useController({ control, name: 'maxClaims' });
  const isRotation = isRotationActive({ assignmentMode: mode.value, assignees: assignees.value, recurrence });
  const canRotate = recurrence !== 'none' && children.length >= MIN_ROTATION_SIZE;
  const namesInTurnOrder = assignees.value.flatMap((id) => children.find((child) => child.id === id)?.name ?? []);

  function setRotation(isEnabled: boolean): void {
    if (isEnabled && assignees.value.length < MIN_ROTATION_SIZE) {
      assignees.onChange([...new Set([...assignees.value, ...children.map((child) => child.id)])]);
    }
    mode.onChange(isEnabled ? 'rotation' : 'specific');
  }

  return (
    <ListCard>
      {canRotate && (
        <ToggleRow
          title={t('choreEditor.rotation')}
          subtitle={
            isRotation
              ? t('choreEditor.rotationOrder', { names: formatList(namesInTurnOrder, 'and', t) })
              : t('choreEditor.rotationHint')
          }
          value={isRotation}
          onChange={setRotation}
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
