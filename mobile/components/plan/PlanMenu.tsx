import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Order } from '@/lib/plan/planChanges';
import type { PlanView } from '@/lib/plan/stops';

const ORDERS = [
  { order: 'shortest', icon: 'directions' },
  { order: 'urgentFirst', icon: 'history' },
] as const;

interface PlanMenuProps {
  view: PlanView;
  onReorder: (order: Order) => void;
  onEnd: () => void;
  onClose: () => void;
}

export function PlanMenu({ view, onReorder, onEnd, onClose }: PlanMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const count = view.ahead.length + view.skipped.length;

  if (isAsking) {
    return (
      <Dialog
        title={t('plan.end.title')}
        message={t('plan.end.message', { count })}
        onDismiss={onClose}
        actions={[
          { label: t('plan.end.keep'), onPress: onClose },
          { label: t('plan.menu.end'), variant: 'danger', onPress: onEnd },
        ]}
      />
    );
  }
  return (
    <Sheet
      title={t('plan.menu.title')}
      onClose={onClose}
    >
      <View>
        <ListRow
          title={t('plan.menu.add')}
          icon="plus"
          onPress={() => {
            onClose();
            navigation.navigate('AddToPlan');
          }}
        />
        {view.ahead.length > 0 &&
          ORDERS.map(({ order, icon }) => (
            <ListRow
              key={order}
              title={t(`plan.menu.${order}`)}
              lines={[t(`plan.menu.${order}Detail`)]}
              icon={icon}
              onPress={() => {
                onClose();
                onReorder(order);
              }}
            />
          ))}
        <ListRow
          title={t('plan.menu.end')}
          icon="close"
          onPress={count > 0 ? () => setIsAsking(true) : onEnd}
        />
      </View>
    </Sheet>
  );
}
