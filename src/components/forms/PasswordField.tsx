import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(field: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...field}
      secureTextEntry={!shown}
      suffix={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          size={20}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ eye: { marginRight: -SPACE.md } });
