import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CORNER, SPACE } from '../../constants/tokens';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { AlertToastsOnTop } from './AlertToasts';
import { Scrim } from './Scrim';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Something will be deleted, so the button is red. */
  destructive?: boolean;
}

interface ConfirmationProps extends ConfirmationRequest {
  onAnswer: (confirmed: boolean) => void;
}

export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onAnswer,
}: ConfirmationProps): ReactElement {
  const cancel = (): void => onAnswer(false);
  const dialog = (
    <View onAccessibilityEscape={cancel} style={[StyleSheet.absoluteFill, styles.stage]}>
      <Scrim onPress={cancel} />
      <Panel raised style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.wording}>
          <Words level={2} variant="heading" align="center">
            {title}
          </Words>
          <Words tone="secondary" align="center">
            {message}
          </Words>
        </ScrollView>
        <View style={styles.answers}>
          <ActionButton variant="secondary" label={cancelLabel} onPress={cancel} />
          <ActionButton
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </Panel>
      <AlertToastsOnTop />
    </View>
  );

  // iOS will not present a second Modal from the root while a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancel}>
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxxl },
  dialog: { width: '100%', maxWidth: 360, flexShrink: 1, gap: SPACE.xl, padding: SPACE.xl, borderRadius: CORNER.lg },
  wording: { gap: SPACE.sm },
  // The safe answer comes first for the keyboard and sits lowest for the thumb.
  answers: { flexDirection: 'column-reverse', gap: SPACE.sm },
});
