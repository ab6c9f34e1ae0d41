import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ProofDraft, SignedProof } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListCell } from '@/components/ui/ListCell';
import { SCROLLER, SCROLL_CONTENT } from '@/components/ui/Screen';

import { DocumentText, SignedText } from './DocumentText';
import { PagePicture } from './PagePicture';
import { PageViewer } from './PageViewer';

interface ProofReaderProps {
  ref?: Ref<FlatList<string>>;
  shown: ProofDraft | SignedProof;
  /** Stands above the pages, 20 points apart. */
  children: ReactNode;
  /** Stands under the last page. */
  after?: ReactNode;
  /** Called once the first page, or the text, is there to be read. */
  onReadable?: () => void;
  /** A draft's page also fails to load when the draft has changed. */
  onRetry?: () => void;
}

/** A proof's pages, fetched as they near the screen, or else its text. */
export function ProofReader({
  ref,
  shown,
  children,
  after,
  onReadable,
  onRetry,
}: ProofReaderProps) {
  const { t } = useTranslation();
  const [wantsText, setWantsText] = useState(false);
  const [enlargedUrl, setEnlargedUrl] = useState('');
  const { pageUrls } = shown;
  const hasPages = pageUrls.length > 0;
  const isText = wantsText || !hasPages;
  // The viewer closes if the proof changes under it.
  const enlargedIndex = pageUrls.indexOf(enlargedUrl);

  const reportReadable = useEffectEvent(() => onReadable?.());
  useEffect(() => {
    if (isText) reportReadable();
  }, [isText, shown]);

  function settleFirstPage(state: 'shown' | 'failed') {
    if (state === 'shown') return onReadable?.();
    if ('id' in shown) return;
    // A draft's words have already arrived, and a weak signal need not stop it.
    setWantsText(true);
    onRetry?.();
  }

  return (
    <>
      <FlatList
        ref={ref}
        data={isText ? [] : pageUrls}
        keyExtractor={(url) => url}
        CellRendererComponent={ListCell}
        className={SCROLLER}
        contentContainerStyle={SCROLL_CONTENT}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        ListHeaderComponent={
          <View className="gap-5 pb-3">
            {children}
            {hasPages && (
              <ChipGroup label={t('proofs.pages.view')}>
                {(['asPages', 'asText'] as const).map((view) => (
                  <Chip
                    key={view}
                    isStretched
                    label={t(`proofs.pages.${view}`)}
                    isChosen={isText === (view === 'asText')}
                    onPress={() => setWantsText(view === 'asText')}
                  />
                ))}
              </ChipGroup>
            )}
          </View>
        }
        ListEmptyComponent={
          <View>
            {'id' in shown ? (
              <SignedText id={shown.id} />
            ) : (
              <DocumentText document={shown.document} />
            )}
          </View>
        }
        ListFooterComponent={
          after ? <View className="pt-3">{after}</View> : null
        }
        renderItem={({ item, index }) => (
          <View className="pb-3">
            <PagePicture
              url={item}
              number={index + 1}
              total={pageUrls.length}
              onEnlarge={() => setEnlargedUrl(item)}
              onRetry={onRetry}
              onSettled={index === 0 ? settleFirstPage : undefined}
            />
          </View>
        )}
      />
      {enlargedIndex >= 0 && (
        <PageViewer
          pageUrls={pageUrls}
          firstIndex={enlargedIndex}
          onClose={() => setEnlargedUrl('')}
        />
      )}
    </>
  );
}
