import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';

import { version } from '../../../../package.json';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        leading={<Mascot size={44} circled />}
        title={t('common.appName')}
        subtitle={t('settings.version', { version })}
      />
      <ListRow
        leading={<IconTile icon="shield-checkmark" tint="success" />}
        title={t('settings.privacy.title')}
        subtitle={t('settings.privacy.message')}
      />
    </ListCard>
  );
}
