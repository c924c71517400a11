// prettier-ignore
export const AVATARS = [
  '🦊', '🐢', '🦄', '🐼', '🦁', '🐸',
  '🐶', '🐱', '🐰', '🐨', '🐧', '🦉',
  '🐙', '🦖', '🦋', '🐳', '🚀', '🌈',
] as const;
