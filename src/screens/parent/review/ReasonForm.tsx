import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { FormSheet } from '@/components/features/forms/FormSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_REASON_LENGTH, reasonFormSchema } from '@/domain/schemas/notes';
import type { ServiceOperation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { joinDetails } from '@/i18n/formatList';
import { getChild } from '@/services/children';

interface ReasonFormProps {
  decision: 'reject' | 'decline';
  childId: string;
  /** The chore's title or the goal's name. */
  subject: string;
  saveReason: ServiceOperation<[reason: string], void>;
}

export function ReasonForm({ decision, childId, subject, saveReason }: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const child = useServiceQuery(getChild, childId);
  const form = useForm({ resolver: zodResolver(reasonFormSchema), defaultValues: { reason: '' } });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const commonReasons = t(`review.${decision}.reasons`, { returnObjects: true });
  const reasonLines = reasonField.value.split('\n');

  /** Replaces an earlier common reason, and keeps the lines that the parent typed. */
  function selectCommonReason(reason: string): void {
    const typedLines = reasonLines.filter((line) => line.trim() !== '' && !commonReasons.includes(line));
    reasonField.onChange([...typedLines, reason].join('\n'));
  }

  return (
    <FormSheet
      form={form}
      saveInput={(context, { reason }) => saveReason(context, reason)}
      successMessage={t(`review.${decision}.done`, { name: child.name })}
      submitButton={{ label: t(`review.${decision}.title`), variant: 'danger' }}
      header={
        <SheetHeader
          leading={<ChildAvatar child={child} />}
          title={t(`review.${decision}.title`)}
          subtitle={joinDetails(child.name, subject)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        variant="sheet"
        label={t('review.reason')}
        placeholder={t('review.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <ChipGroup
        label={t('review.commonReasons')}
        layout="wrap"
        options={commonReasons.map((reason) => ({ value: reason, label: reason }))}
        selectedValues={reasonLines}
        onSelect={selectCommonReason}
      />
    </FormSheet>
  );
}
