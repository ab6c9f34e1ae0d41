import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { FormAddress } from '@/lib/hooks/office/useAddress';
import { useTownInstead } from '@/lib/hooks/office/useTowns';

/** Asks whether the city that was split off a whole address is a building. */
export function CityNote({ address }: { address: FormAddress }) {
  const { t } = useTranslation();
  const { form, name, values } = address;
  const town = useTownInstead(values);
  if (!town) return null;

  const { addressLine, city, postcode } = values;
  const words = { city, town, postcode };
  const settle = () => {
    form.setValue(`${name}.splitCity`, '');
    form.clearErrors(`${name}.city`);
    // These buttons go, and would take the focus with them.
    form.setFocus(`${name}.city`);
  };
  const moveToStreet = () => {
    const edit = { shouldDirty: true };
    form.setValue(`${name}.addressLine`, `${addressLine}, ${city}`, edit);
    form.setValue(`${name}.city`, town, edit);
    settle();
  };

  return (
    <View className="-mt-3 gap-2">
      <Banner
        title={t('jobEditor.city.unknown', words)}
        detail={t('jobEditor.city.unknownDetail', words)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('jobEditor.city.isBuilding', words)}
          variant="outline"
          size="small"
          className="max-w-full"
          onPress={moveToStreet}
        />
        <Button
          label={t('jobEditor.city.isCity')}
          variant="outline"
          size="small"
          onPress={settle}
        />
      </View>
    </View>
  );
}
