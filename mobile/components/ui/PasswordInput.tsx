import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Input, type InputProps } from './Input';

export function PasswordInput(props: InputProps) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <Button
          label={t(isShown ? 'common.hide' : 'common.show')}
          variant="ghost"
          size="small"
          className="-mr-4"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
