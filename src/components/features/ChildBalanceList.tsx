import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

import { ChildAvatar } from './ChildAvatar';

/** Names the savings that an erase or an import affects. */
export function ChildBalanceList({ profiles }: { profiles: Child[] }): ReactElement | null {
  const { formatMoney } = useFormatters();

  if (profiles.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {profiles.map((child) => (
        <ListRow
          key={child.id}
          aria-label={`${child.name}, ${formatMoney(child.balanceCents)}`}
          leading={<ChildAvatar child={child} size="small" />}
          title={child.name}
          trailing={
            <Text variant="strong" tabular>
              {formatMoney(child.balanceCents)}
            </Text>
          }
        />
      ))}
    </ListCard>
  );
}
