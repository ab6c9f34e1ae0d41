import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
}

/** An empty or error state. */
export function Notice({ message, detail, action }: NoticeProps) {
  return (
    <View className="items-center gap-2 py-8">
      <Text
        role="status"
        variant="large"
        tone="muted"
        className="text-center"
      >
        {message}
      </Text>
      {detail !== undefined && (
        <Text
          variant="caption"
          tone="muted"
          className="text-center"
        >
          {detail}
        </Text>
      )}
      {action && (
        <Button
          variant="outline"
          size="small"
          className="mt-2"
          {...action}
        />
      )}
    </View>
  );
}
