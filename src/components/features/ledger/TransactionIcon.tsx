import type { ReactElement } from 'react';

import { EmojiTile } from '@/components/ui/EmojiTile';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { TransactionType } from '@/domain/types';
import type { Tint } from '@/theme/tones';

const TYPE_ICONS: Record<TransactionType, { icon: IconName; tint: Tint }> = {
  deposit: { icon: 'gift', tint: 'primary' },
  withdrawal: { icon: 'bag-handle', tint: 'danger' },
  allowance: { icon: 'calendar', tint: 'info' },
  chore_payment: { icon: 'sparkles', tint: 'primary' },
  interest: { icon: 'leaf', tint: 'success' },
  void: { icon: 'arrow-undo', tint: 'neutral' },
};

interface TransactionIconProps {
  type: TransactionType;
  /** The chore's or goal's emoji, which replaces the type's icon. */
  emoji?: string | null;
}

export function TransactionIcon({ type, emoji }: TransactionIconProps): ReactElement {
  const { icon, tint } = TYPE_ICONS[type];
  return emoji ? <EmojiTile emoji={emoji} tint={tint} /> : <IconTile icon={icon} tint={tint} />;
}
