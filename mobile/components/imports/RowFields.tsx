import { useState } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import type { ImportField } from '@psf/core';

import { FoldButton } from '@/components/ui/FoldButton';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { DraftField, RowDraft } from '@/lib/hooks/imports/useRowDraft';
import { useIsDesk } from '@/lib/hooks/useIsDesk';

import { RowField } from './RowField';

interface ClosedFieldProps {
  item: DraftField;
  onOpen: () => void;
}

function ClosedField({ item, onOpen }: ClosedFieldProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const field = t(`imports.field.${item.field}`);
  return (
    <Pressable
      role="button"
      aria-label={t('imports.row.change', { field, text: item.text }).trim()}
      onPress={onOpen}
      className={clsx(
        'flex-row items-center gap-3 border-b border-line active:opacity-70 web:hover:bg-hover',
        isDesk ? 'min-h-8' : 'min-h-12'
      )}
    >
      <Text
        variant="caption"
        tone="muted"
        className="w-1/3"
      >
        {field}
      </Text>
      <Text
        variant="caption"
        tone="strong"
        numberOfLines={1}
        className="flex-1"
      >
        {item.text.replace(/\s*\n/g, ', ')}
      </Text>
      <Icon
        name="pen"
        color="muted"
        size={14}
      />
    </Pressable>
  );
}

const needsAttention = ({ remark, isFixed }: DraftField) =>
  remark !== undefined || isFixed;

/** The fields with a remark or a change come first, open. Any other opens at a press. */
export function RowFields({ draft }: { draft: RowDraft }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { fields } = draft;
  const [first] = useState(() =>
    fields.filter(needsAttention).map(({ field }) => field)
  );
  const [opened, setOpened] = useState<ImportField[]>([]);
  const [showsAll, setShowsAll] = useState(false);

  const isOnTop = (item: DraftField) =>
    first.includes(item.field) ||
    (!opened.includes(item.field) && (needsAttention(item) || item.isTyped));
  const isInSight = (item: DraftField) =>
    first.length === 0 && item.cells.names !== '';
  const others = fields.filter((item) => !isOnTop(item));

  const lineOf = (item: DraftField) =>
    opened.includes(item.field) ? (
      <View
        key={item.field}
        className="py-3"
      >
        <RowField
          autoFocus
          item={item}
          draft={draft}
        />
      </View>
    ) : (
      <ClosedField
        key={item.field}
        item={item}
        onOpen={() => setOpened([...opened, item.field])}
      />
    );

  return (
    <View className="gap-4">
      {fields.filter(isOnTop).map((item) => (
        <RowField
          key={item.field}
          item={item}
          draft={draft}
          // A phone's keyboard would cover the choices.
          autoFocus={isDesk && item.isFault && item.field === first[0]}
        />
      ))}
      {others.some(isInSight) && (
        <View>{others.filter(isInSight).map(lineOf)}</View>
      )}
      <FoldButton
        label={t('imports.row.otherFields')}
        isOpen={showsAll}
        onPress={() => setShowsAll(!showsAll)}
      />
      {showsAll && (
        <View>{others.filter((item) => !isInSight(item)).map(lineOf)}</View>
      )}
    </View>
  );
}
