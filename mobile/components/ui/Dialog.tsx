import type { ReactNode } from 'react';

import { ScrollView, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useIsAtDesk } from './desk';
import { KeyboardAvoidingView } from './keyboard';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** The safe choice first, as an outline; the committing one last. */
  actions: ButtonProps[];
  /** Android's back button and the Escape key. A tap outside does nothing. */
  onDismiss?: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  children,
  actions,
  onDismiss,
}: DialogProps) {
  const isAtDesk = useIsAtDesk();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      title={title}
      onClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1 }}
      >
        <View
          className="flex-1 items-center justify-center bg-scrim px-5"
          style={{ paddingTop: top + 20, paddingBottom: bottom + 20 }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="w-full max-w-[500px] grow-0 rounded-md border border-line bg-page"
            contentContainerClassName="gap-3 p-6"
          >
            <Text
              role="heading"
              variant="header"
              tone="strong"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
            <View className="mt-3 flex-row flex-wrap justify-end gap-3">
              {actions.map((action, index) => (
                <Button
                  // The next question's button is another control, even if it reads the same.
                  key={`${title} ${action.label}`}
                  size="small"
                  className={isAtDesk ? 'min-w-24' : 'min-w-24 grow'}
                  variant={index === actions.length - 1 ? 'primary' : 'outline'}
                  {...action}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
