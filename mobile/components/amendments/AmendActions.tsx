import { useEffect, useEffectEvent, useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { AmendmentKind, Attempt } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { amendmentsOpenTo } from '@/lib/amendments/amendmentRights';
import { useKeptReason } from '@/lib/hooks/office/useUnsavedForms';
import { useSession } from '@/lib/hooks/useSession';

import { AmendDialog, DIALOG_KINDS } from './AmendDialog';

interface AmendActionsProps {
  original: Attempt;
  /** Called when a form closes: a try that seemed to fail may have gone through. */
  onReload: () => void;
}

/** The ways in which this user can put a synced attempt right. */
export function AmendActions({ original, onReload }: AmendActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = amendmentsOpenTo(useSession().user, original);
  const kept = useKeptReason(original.id);
  const [dialog, setDialog] = useState(
    DIALOG_KINDS.find((kind) => kind === kept?.question)
  );

  const reload = useEffectEvent(onReload);
  useEffect(
    () => navigation.addListener('focus', () => reload()),
    [navigation]
  );

  const open = (kind: AmendmentKind) => {
    if (kind === 'correct') navigation.navigate('CorrectAttempt', { original });
    else if (kind === 'move') navigation.navigate('MoveAttempt', { original });
    else setDialog(kind);
  };
  const caption = kinds.includes('reinstate') ? 'void' : 'amendable';

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {kinds.map((kind) => (
          <Button
            key={kind}
            label={t(`amendments.${kind}.action`)}
            variant="outline"
            size="small"
            className="grow"
            onPress={() => open(kind)}
          />
        ))}
      </View>
      <Text
        variant="caption"
        tone="muted"
      >
        {t(`history.record.${kinds.length > 0 ? caption : 'readOnly'}`)}
      </Text>
      {dialog && (
        <AmendDialog
          kind={dialog}
          original={original}
          onClose={() => {
            setDialog(undefined);
            onReload();
          }}
        />
      )}
    </View>
  );
}
