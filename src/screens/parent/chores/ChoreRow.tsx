import type { ReactElement } from 'react';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { Chore } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

interface ChoreRowProps {
  chore: Pick<Chore, 'emoji' | 'title' | 'rewardCents'>;
  subtitle: string;
  status?: 'active' | 'inactive' | 'unassigned';
  onPress: () => void;
}

const REWARD_PILL_PROPS = {
  active: { tint: 'success' },
  inactive: { tint: 'neutral' },
  unassigned: { tint: 'danger', icon: 'warning' },
} as const;

export function ChoreRow({ chore, subtitle, status = 'active', onPress }: ChoreRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  const reward = formatMoney(chore.rewardCents);

  return (
    <ListRow
      aria-label={`${chore.title}, ${subtitle}, ${reward}`}
      leading={<EmojiTile emoji={chore.emoji} />}
      title={chore.title}
      titleTone={status === 'inactive' ? 'muted' : 'neutral'}
      subtitle={subtitle}
      trailing={<Pill label={reward} {...REWARD_PILL_PROPS[status]} />}
      onPress={onPress}
    />
  );
}
