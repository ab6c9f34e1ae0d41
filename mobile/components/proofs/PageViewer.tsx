import { useRef, useState } from 'react';

import { ScrollView, View, useWindowDimensions } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ClosableTitle } from '@/components/ui/ClosableTitle';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { Overlay } from '@/components/ui/Overlay';

import { PagePicture } from './PagePicture';

/** The width at which a page's type is about as large as the app's own. */
const READING_WIDTH = 816;
const WIDTHS = [560, READING_WIDTH, 1200];
/** The share of a page's width that is its blank left margin, less a little. */
const MARGIN = 0.1;

interface PageViewerProps {
  pageUrls: string[];
  firstIndex: number;
  onClose: () => void;
}

/** A page at a time, large enough to read. Open for as long as it is rendered. */
export function PageViewer({ pageUrls, firstIndex, onClose }: PageViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width;
  const [index, setIndex] = useState(firstIndex);
  const [width, setWidth] = useState(READING_WIDTH);
  const across = useRef<ScrollView>(null);

  const fitted = Math.min(screenWidth, READING_WIDTH);
  const widths = [fitted, ...WIDTHS.filter((it) => it > fitted)];
  const smaller = widths.filter((it) => it < width).at(-1);
  const larger = widths.find((it) => it > width);
  const total = pageUrls.length;
  const title = t('proofs.pages.number', { number: index + 1, total });

  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="w-full max-w-column self-center px-6 py-2">
          <ClosableTitle
            title={title}
            onClose={onClose}
          />
        </View>
        <ScrollView
          key={index}
          tabIndex={0}
          className="border-y border-line bg-soft"
        >
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            contentContainerClassName="grow justify-center"
            onContentSizeChange={() =>
              across.current?.scrollTo({ x: width * MARGIN, animated: false })
            }
          >
            <View style={{ width }}>
              <PagePicture
                url={pageUrls[index] ?? ''}
                number={index + 1}
                total={total}
              />
            </View>
          </ScrollView>
        </ScrollView>
        <View className="w-full max-w-column flex-row items-center justify-between gap-2 self-center px-4 py-3">
          <View className="w-12">
            {index > 0 && (
              <IconOnlyButton
                label={t('proofs.pages.previous')}
                icon="back"
                onPress={() => setIndex(index - 1)}
              />
            )}
          </View>
          <View className="flex-1 flex-row flex-wrap justify-center gap-2">
            <Button
              label={t('proofs.pages.smaller')}
              variant="secondary"
              size="small"
              disabled={smaller === undefined}
              onPress={() => setWidth(smaller ?? width)}
            />
            <Button
              label={t('proofs.pages.larger')}
              variant="secondary"
              size="small"
              disabled={larger === undefined}
              onPress={() => setWidth(larger ?? width)}
            />
          </View>
          <View className="w-12">
            {index < total - 1 && (
              <IconOnlyButton
                label={t('proofs.pages.next')}
                icon="forward"
                onPress={() => setIndex(index + 1)}
              />
            )}
          </View>
        </View>
      </View>
    </Overlay>
  );
}
