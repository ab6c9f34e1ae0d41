import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

// In pairs, so that a narrow screen wraps them two by two.
const PAIRS = [
  ['Incoming', 'Rules'],
  ['Clients', 'Users'],
] as const;

export function OfficeShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {PAIRS.map((pair) => (
        <View
          key={pair[0]}
          className="max-w-full grow flex-row flex-wrap gap-1.5"
        >
          {pair.map((place) => (
            <Button
              key={place}
              label={t(`jobs.office.${place}`)}
              variant="secondary"
              size="snug"
              className="grow"
              onPress={() => navigation.navigate(place)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
