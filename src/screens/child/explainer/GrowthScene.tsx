import type { ReactElement } from 'react';
import { type ScaledSize, useWindowDimensions, View } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { CONTENT_MAX_WIDTH } from '@/theme/tokens';

import { CoinStack } from './CoinStack';
import { SceneBackground } from './SceneBackground';

const STAGE_DELAY_MS = 300;
const MIN_SCENE_HEIGHT = 108;
/** The height of everything else on the tallest step. */
const RESERVED_HEIGHT = 460;

interface Stage {
  label: string;
  amountCents: number;
  /** One mascot is drawn for each scale, where 1 is the full size. */
  mascotScales: number[];
  /** Puts the mascot on a stack of coins, and shows the amount as a gain. */
  earnedCoinCount?: number;
}

interface GrowthSceneProps {
  stages: Stage[];
  conclusion: string;
}

/** At `mascotSize`, two mascots fit in half of the width, and the tallest coin stack fits in the height. */
function calculateSceneSizes(window: ScaledSize): { sceneHeight: number; mascotSize: number } {
  const width = Math.min(window.width, CONTENT_MAX_WIDTH);
  const availableHeight = Math.max(window.height - RESERVED_HEIGHT, MIN_SCENE_HEIGHT);
  const sceneHeight = Math.round(Math.min(0.72 * width, availableHeight));
  return { sceneHeight, mascotSize: Math.min(0.29 * width, 0.57 * sceneHeight) };
}

/** Stages appear from left to right. Reanimated skips their entrance under Reduce Motion. */
export function GrowthScene({ stages, conclusion }: GrowthSceneProps): ReactElement {
  const { formatShortMoney } = useFormatters();
  const { sceneHeight, mascotSize } = calculateSceneSizes(useWindowDimensions());

  return (
    <Card variant="hero" tint="success" padded={false}>
      <SceneBackground height={sceneHeight} />
      <View className="flex-row gap-2 px-3 pb-3">
        {stages.map(({ label, amountCents, mascotScales, earnedCoinCount }, stageIndex) => {
          const amount = (earnedCoinCount ? '+' : '') + formatShortMoney(amountCents);
          return (
            <View key={label} accessible role="img" aria-label={`${label}, ${amount}`} className="flex-1">
              <View className="items-center justify-end pb-1" style={{ height: sceneHeight }}>
                <Animated.View entering={BounceIn.delay(stageIndex * STAGE_DELAY_MS)}>
                  <View className="flex-row items-end justify-center">
                    {mascotScales.map((scale, index) => (
                      // The mascot's drawing has empty margins, which would separate adjacent coins.
                      <View key={index} style={{ marginHorizontal: (-scale * mascotSize) / 6 }}>
                        <Mascot size={scale * mascotSize} />
                      </View>
                    ))}
                  </View>
                  {earnedCoinCount ? <CoinStack coinCount={earnedCoinCount} width={0.6 * mascotSize} /> : null}
                </Animated.View>
              </View>
              <Figure variant={stages.length > 2 ? 'heading' : 'title'} tone={stageIndex === 0 ? 'neutral' : 'success'}>
                {amount}
              </Figure>
              <Text tone="muted" className="text-center">
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      <View collapsable={false} aria-live="polite" className="bg-card px-4 py-3.5">
        <Text variant="strong" tone="success" className="text-center">
          {conclusion}
        </Text>
      </View>
    </Card>
  );
}
