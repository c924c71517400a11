import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FamilyFields } from '@/components/features/FamilyFields';
import { FormScreen } from '@/components/features/forms/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { newFamilySchema } from '@/domain/schemas/family';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getFamily, updateFamilySettings } from '@/services/family';

export function FamilySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, currencySymbol, weekStart } = useServiceQuery(getFamily);
  const form = useForm({ resolver: zodResolver(newFamilySchema), defaultValues: { name, currencySymbol, weekStart } });

  return (
    <FormScreen title={t('settings.family')} form={form} saveInput={updateFamilySettings}>
      <FamilyFields control={form.control} />
      <Notice message={t('settings.symbolNotice')} />
    </FormScreen>
  );
}
