import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../../../components/common';
import { TextField, type BoundProps, type InputProps } from '../../../components/forms';
import { t } from '../../../i18n';

export function PasswordField<Values extends FieldValues>(
  props: BoundProps<Values, InputProps>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
