import type { ComponentProps } from 'react';

import { View } from 'react-native';

import { Notice } from './Notice';

/** Takes the place of the whole app, when no screen can be shown. */
export function FullPageNotice(notice: ComponentProps<typeof Notice>) {
  return (
    <View
      role="main"
      className="flex-1 justify-center bg-page px-6"
    >
      <Notice {...notice} />
    </View>
  );
}
