import type { Tone } from '@/theme/tones';

export function getAmountTone(amountCents: number, isVoided = false): Tone {
  if (isVoided) {
    return 'muted';
  }
  return amountCents > 0 ? 'success' : 'neutral';
}
