import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { AmendmentCard } from '@/components/history/AmendmentCard';
import { Banner } from '@/components/ui/Banner';
import type { AmendmentNews } from '@/lib/hooks/useAmendmentSender';

/** What happened to the attempt while a form that can still be sent was open. */
export function News({ news }: { news: AmendmentNews | undefined }) {
  const { t } = useTranslation();
  if (!news) return null;
  const cause = news.status === 'overtaken' ? 'overtaken' : 'typedSince';
  return (
    <View className="gap-3">
      <Banner
        title={t(`amendments.news.${cause}`)}
        detail={t(`amendments.news.${cause}Detail`)}
      />
      <NewAmendments news={news} />
    </View>
  );
}

export function NewAmendments({ news }: { news: AmendmentNews }) {
  return news.entries.map((entry) => (
    <AmendmentCard
      key={entry.id}
      entry={entry}
    />
  ));
}
