import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import type { Child } from '@/domain/types';

interface ChildAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  child: Pick<Child, 'avatar' | 'color'>;
}

export function ChildAvatar({ child, size }: ChildAvatarProps): ReactElement {
  return <Avatar emoji={child.avatar} color={child.color} size={size} />;
}
