import { memo, useState } from 'react';

import { View, useWindowDimensions } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIGNATURE_ASPECT, type StrokePoint, type Strokes } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import {
  type InkPiece,
  extendStroke,
  inkPieces,
  pointOnPad,
  startStroke,
} from '@/lib/proofs/signature';

const PEN = 2.5;
const MAX_WIDTH = 480;
/** Leaves a short window room for the closing. */
const MAX_SHARE_OF_HEIGHT = 0.25;

// Each move draws one more piece, and must not draw the earlier ones again.
const Piece = memo(function Piece({
  x,
  y,
  length,
  angle,
  color,
}: InkPiece & { color: string }) {
  return (
    <View
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: length + PEN,
        height: PEN,
        borderRadius: PEN / 2,
        backgroundColor: color,
        // A layout is rounded to whole pixels, which would roughen the line.
        transform: [
          { translateX: x - (length + PEN) / 2 },
          { translateY: y - PEN / 2 },
          { rotate: `${angle.toFixed(4)}rad` },
        ],
      }}
    />
  );
});

function Stroke({ points, width }: { points: StrokePoint[]; width: number }) {
  const color = usePalette().strong;
  return inkPieces(points, width).map((piece, index) => (
    <Piece
      key={index}
      color={color}
      {...piece}
    />
  ));
}

interface SignaturePadProps {
  strokes: Strokes;
  onChange: (change: (strokes: Strokes) => Strokes) => void;
  hint?: string;
  error?: string;
  isLocked: boolean;
}

/** Place it outside any scroll view, so that a stroke can move nothing else. */
export function SignaturePad({
  strokes,
  onChange,
  hint,
  error,
  isLocked,
}: SignaturePadProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const tallest = useWindowDimensions().height * MAX_SHARE_OF_HEIGHT;
  const maxWidth = Math.min(MAX_WIDTH, tallest * SIGNATURE_ASPECT);
  const draw = (add: typeof startStroke, at: { x: number; y: number }) => {
    const point = pointOnPad(at, width);
    onChange((drawn) => add(drawn, point));
  };
  const pen = Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .enabled(!isLocked && width > 0)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((at) => draw(startStroke, at))
    .onStart((at) => draw(extendStroke, at))
    .onUpdate((at) => draw(extendStroke, at));

  return (
    <View
      className="w-full self-center"
      style={{ maxWidth }}
    >
      <View className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1">
          {error ? (
            <ErrorLine>{error}</ErrorLine>
          ) : (
            <Text variant="tag">{t('proofs.sign.prompt')}</Text>
          )}
          {hint !== undefined && (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
            >
              {hint}
            </Text>
          )}
        </View>
        {strokes.length > 0 && !isLocked && (
          <Button
            label={t('proofs.sign.clear')}
            variant="ghost"
            size="snug"
            onPress={() => onChange(() => [])}
          />
        )}
      </View>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label={t('proofs.sign.pad')}
          accessibilityHint={t('proofs.sign.padHint')}
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          className="overflow-hidden rounded-md bg-soft web:cursor-crosshair"
          style={{ aspectRatio: SIGNATURE_ASPECT }}
        >
          <View
            className={clsx(
              'pointer-events-none absolute inset-0 justify-end rounded-md px-4 pb-6',
              error ? 'border-2 border-danger' : 'border border-edge'
            )}
          >
            <View className="border-b border-edge pb-1">
              <Icon
                name="close"
                color="edge"
                size={16}
              />
            </View>
          </View>
          <View className="pointer-events-none absolute inset-0">
            {strokes.map((points, index) => (
              <Stroke
                key={index}
                points={points}
                width={width}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
