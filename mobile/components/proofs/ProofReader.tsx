import { type ReactNode, type Ref, useState } from 'react';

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
  /** A draft's page also fails to load when the draft has changed. */
  onRetry?: () => void;
}

/** A proof's pages, fetched as they near the screen, or else its text. */
export function ProofReader({
  ref,
  shown,
  children,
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
        renderItem={({ item, index }) => (
          <View className="pb-3">
            <PagePicture
              url={item}
              number={index + 1}
              total={pageUrls.length}
              onEnlarge={() => setEnlargedUrl(item)}
              onRetry={onRetry}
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
