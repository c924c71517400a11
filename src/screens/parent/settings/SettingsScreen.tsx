import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { APPEARANCES } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useLastExportLabel } from '@/hooks/useLastExportLabel';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getFamily, updateFamilySettings } from '@/services/family';

import { AboutCard } from './AboutCard';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const family = useServiceQuery(getFamily);
  const lastExportLabel = useLastExportLabel(family.lastExportDate);
  const update = useServiceMutation(updateFamilySettings);

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <Section title={t('settings.family')}>
        <ListCard>
          <SettingsRow route="FamilySettings" icon="home" title={t('onboarding.familyName')} subtitle={family.name} />
          <SettingsRow
            route="FamilySettings"
            icon="cash"
            tint="success"
            title={t('onboarding.currencySymbol')}
            subtitle={family.currencySymbol}
          />
          <SettingsRow
            route="WeekStart"
            icon="calendar"
            tint="info"
            title={t('settings.weekStart')}
            subtitle={formatWeekday(family.weekStart)}
          />
          <SettingsRow route="ChangePin" icon="key" title={t('pin.change.title')} subtitle={t('pin.change.hint')} />
        </ListCard>
      </Section>
      <Section title={t('settings.appearance')}>
        <ChipGroup
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          selectedValues={[family.appearance]}
          onSelect={(appearance) => update.mutate({ appearance })}
        />
      </Section>
      <Section title={t('settings.data')}>
        <ListCard>
          <SettingsRow
            route="ExportBackup"
            icon="share"
            tint="info"
            title={t('backup.export.title')}
            subtitle={lastExportLabel}
          />
          <SettingsRow
            route="ImportBackup"
            icon="download"
            tint="success"
            title={t('backup.import.title')}
            subtitle={t('backup.import.hint')}
          />
          <SettingsRow
            route="EraseData"
            icon="trash"
            tint="danger"
            title={t('settings.erase.action')}
            subtitle={t('settings.erase.hint')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.about')}>
        <AboutCard />
      </Section>
    </Screen>
  );
}
