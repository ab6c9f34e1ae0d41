import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useOpenProof } from '@/components/jobs/useOpenProof';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SCROLL_CONTENT, Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { REASON_VARIANTS, isFullList } from '@/lib/jobs/awaitedProofs';
import { caseNumberText } from '@/lib/jobs/jobText';

export default function AwaitedProofsScreen() {
  const { t } = useTranslation();
  const proofs = useAwaitedProofs();
  const openProof = useOpenProof();

  return (
    <Screen
      isList
      title={t('awaitedProofs.title')}
    >
      <FlatList
        data={proofs}
        keyExtractor={({ jobId, kind }) => `${jobId} ${kind}`}
        contentContainerStyle={SCROLL_CONTENT}
        ListHeaderComponent={
          isFullList(proofs) ? (
            <View className="pb-2">
              <Banner
                variant="plain"
                title={t('awaitedProofs.full')}
                detail={t('awaitedProofs.fullDetail')}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <Notice
            message={t('awaitedProofs.empty')}
            detail={t('awaitedProofs.emptyDetail')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.recipientName}
            lines={[
              caseNumberText(item.caseNumber),
              t(`awaitedProofs.kind.${item.kind}`),
            ]}
            onPress={() => openProof(item)}
          >
            <Tag
              label={t(`awaitedProofs.reason.${item.reason}`)}
              variant={REASON_VARIANTS[item.reason]}
            />
          </ListRow>
        )}
      />
    </Screen>
  );
}
