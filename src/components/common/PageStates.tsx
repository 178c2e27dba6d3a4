import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';
import { ActionButton } from './ActionButton';
import { Sunrise } from './Sunrise';
import { Words } from './Words';

interface EmptyViewProps {
  icon?: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, children }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.centre}>
      <Sunrise icon={icon} />
      <Words level={2} variant="title" align="center" style={styles.title}>
        {title}
      </Words>
      {message ? (
        <Words tone="secondary" align="center" style={styles.message}>
          {message}
        </Words>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingView({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={label} size="large" color={usePalette().blue} />
    </View>
  );
}

interface FailedViewProps extends Partial<EmptyViewProps> {
  onRetry: () => unknown;
}

export function FailedView({
  onRetry,
  children,
  title = 'That didn’t load.',
  message = 'Check your connection, then try again.',
  icon = 'cloud-offline-outline',
}: FailedViewProps): ReactElement {
  return (
    <EmptyView icon={icon} title={title} message={message}>
      <ActionButton variant="secondary" label="Try again" onPress={onRetry} />
      {children}
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
  },
  title: { marginTop: SPACE.xl, maxWidth: 320 },
  message: { marginTop: SPACE.sm, maxWidth: 300 },
  actions: { width: '100%', maxWidth: 300, gap: SPACE.sm, marginTop: SPACE.lg },
});
