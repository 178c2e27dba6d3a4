import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { announce } from '../../utils/announce';
import { Icon } from '../common/Icon';
import { Words } from '../common/Words';

/** What went wrong with a field or a whole form. It draws nothing without a message. */
export function FormError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  // Browsers read out an alert by themselves.
  useEffect(() => {
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" tone="amber" />
      <Words id={id} role="alert" variant="small" tone="amber" style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  message: { flex: 1 },
});
