import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { nameOf } from '@/lib/desk/selection';
import { usePinDoubts } from '@/lib/hooks/office/usePinDoubts';
import { counted, pinDoubtText } from '@/lib/office/pinSourceText';

const MAX_LISTED = 50;

/** The open jobs whose pin lies outside their county or time zone. */
export function PinDoubtList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doubts = usePinDoubts();
  if (doubts.length === 0) return null;
  return (
    <View>
      <Banner
        title={t('addressFiles.doubts.title', counted(doubts.length))}
        detail={t('addressFiles.doubts.detail')}
      />
      {doubts.slice(0, MAX_LISTED).map((doubt, index) => (
        <ListRow
          key={index}
          title={nameOf(doubt)}
          lines={[pinDoubtText(doubt)]}
          onPress={() =>
            navigation.navigate('JobEditor', { jobId: doubt.jobId })
          }
        />
      ))}
      {doubts.length > MAX_LISTED && (
        <Text
          tone="muted"
          className="py-3"
        >
          {t('addressFiles.doubts.more', counted(doubts.length - MAX_LISTED))}
        </Text>
      )}
    </View>
  );
}
