import type { ReactElement } from 'react';

import { SheetHeader } from '@/components/layout/SheetHeader';
import { EmojiTile } from '@/components/ui/EmojiTile';
import type { LocalDate } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

interface ChoreSheetHeaderProps {
  emoji: string;
  title: string;
  date: LocalDate;
}

export function ChoreSheetHeader({ emoji, title, date }: ChoreSheetHeaderProps): ReactElement {
  const { formatRelativeDate } = useFormatters();
  return (
    <SheetHeader
      leading={<EmojiTile emoji={emoji} tint="primary" />}
      title={title}
      subtitle={formatRelativeDate(date)}
    />
  );
}
