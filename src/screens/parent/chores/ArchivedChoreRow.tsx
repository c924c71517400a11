import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Chore } from '@/domain/types';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { setChoreArchived } from '@/services/chores';

interface ArchivedChoreRowProps {
  chore: Chore;
  subtitle: string;
}

export function ArchivedChoreRow({ chore, subtitle }: ArchivedChoreRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useServiceMutation(setChoreArchived, { onSuccess: () => showToast(t('chores.restore.done')) });

  return (
    <ListRow
      leading={<EmojiTile emoji={chore.emoji} />}
      title={chore.title}
      titleTone="muted"
      subtitle={subtitle}
      trailing={
        <Button
          size="compact"
          variant="secondary"
          label={t('chores.restore.action')}
          aria-label={t('chores.restore.label', { title: chore.title })}
          onPress={() => restoration.mutate(chore.id, false)}
        />
      }
    />
  );
}
