import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const TITLES = {
  Incoming: 'office.incoming.title',
  Rules: 'rules.title',
  Clients: 'office.clients.title',
  Users: 'office.users.title',
  Company: 'company.title',
  Wordings: 'wordings.title',
} as const;

// In pairs, so that a narrow screen wraps them two by two.
const PAIRS = [
  ['Incoming', 'Rules'],
  ['Clients', 'Users'],
  ['Company', 'Wordings'],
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
              label={t(TITLES[place])}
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
