import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Animated, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, CORNER, SPACE } from '../../constants/tokens';
import { useGlide } from '../../hooks/look/useGlide';
import { themedStyles } from '../../hooks/look/usePalette';
import { IconButton } from '../common/IconButton';
import { Words } from '../common/Words';
import { FormScroll } from '../forms/FormScroll';
import { AlertToastsOnTop } from './AlertToasts';
import { Scrim } from './Scrim';

interface SheetProps {
  title: string;
  /** Called by the cross, the scrim, Escape, Android's back button and the leaving of its screen. */
  onClose: () => void;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useGlide(0, SPACE.xxxl);
  // A browser's Back button or a tapped notification changes the screen under it.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + SPACE.xl }]}>
        <Scrim onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[COLUMN, styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.grabber} />
          <View style={styles.header}>
            <Words level={2} variant="heading" style={styles.title}>
              {title}
            </Words>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        <AlertToastsOnTop />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: CORNER.lg,
    borderTopRightRadius: CORNER.lg,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: palette.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: 6 },
  title: { flex: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
