import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { ClosedAppNote } from '../../components/common/ClosedAppNote';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { Icon, IconDisc } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { SampleAlert } from '../../components/common/SampleAlert';
import { TabPage } from '../../components/common/TabPage';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { themedStyles } from '../../hooks/look/usePalette';
import { useSessionKeeper } from '../../hooks/members/useSession';
import { useAddFile } from '../../hooks/statements/useAddFile';
import type { RootPageProps } from '../../navigation/types';

export function Onboarding({ navigation }: RootPageProps<'Onboarding'>): ReactElement | null {
  const styles = useStyles();
  const keeper = useSessionKeeper();
  const online = useOnline();
  const { permission, ask } = useAlertPermission();
  const addFile = useAddFile();
  const focused = useIsFocused();
  const linked = useSnapshot(({ institutions }) => institutions.length > 0);

  useLayoutEffect(() => {
    if (focused && linked) void keeper.finishOnboarding();
  }, [focused, linked, keeper]);

  function link(): void {
    // Most members go straight to this button, and would otherwise never be asked.
    if (permission === 'undecided') void ask();
    navigation.navigate('LinkAccount');
  }

  if (linked) return null;
  return (
    <TabPage
      title="Glad you’re here"
      subtitle="Two small steps, and both can wait."
      banner={<ConnectionBanner />}
      raised={
        <Panel raised style={styles.step}>
          <StepWords icon="notifications-outline" title="Know when money moves">
            With your permission, we’ll send a short note when money leaves or arrives, so nothing takes you by
            surprise.
          </StepWords>
          <View style={styles.sample}>
            <SampleAlert />
          </View>
          <PermissionStep />
          <ClosedAppNote />
        </Panel>
      }
      footer={
        <>
          <ActionButton label="Link your first account" disabled={!online} onPress={link} />
          <ActionButton variant="quiet" label="Skip for now" onPress={() => keeper.finishOnboarding()} />
        </>
      }
    >
      <Panel style={styles.step}>
        <StepWords icon="wallet-outline" title="See what’s left">
          Link a bank or card, and we’ll find your bills and show what’s left after them. We can only look, and never
          move your money.
        </StepWords>
        <TextLink
          chevron
          inline
          label="Or add a file from your bank"
          disabled={!online}
          onPress={() => void addFile()}
          style={styles.link}
        />
      </Panel>
    </TabPage>
  );
}

function StepWords({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <IconDisc name={icon} />
        <Words level={2} variant="section" style={styles.rest}>
          {title}
        </Words>
      </View>
      <Words variant="small" tone="secondary">
        {children}
      </Words>
    </View>
  );
}

const ANSWERS = {
  allowed: 'Notifications are on. You can fine-tune them in Settings.',
  denied: 'Notifications are off, and that’s fine. Your inbox still works, and Settings shows how to turn them on.',
  unavailable: 'This browser can’t show notifications, so alerts will appear inside the app.',
};

function PermissionStep(): ReactElement {
  const styles = useStyles();
  const { permission, ask } = useAlertPermission();
  if (!permission || permission === 'undecided') {
    return <ActionButton variant="secondary" label="Turn on notifications" onPress={ask} />;
  }
  const allowed = permission === 'allowed';
  return (
    <View role="status" style={[styles.line, styles.answer]}>
      <Icon name={allowed ? 'checkmark-circle' : 'notifications-off-outline'} tone={allowed ? 'green' : 'secondary'} />
      <Words variant="label" style={styles.rest}>
        {ANSWERS[permission]}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  step: { gap: SPACE.md },
  words: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rest: { flex: 1 },
  link: { alignSelf: 'flex-start' },
  answer: { minHeight: 52 },
  sample: { borderRadius: CORNER.md, backgroundColor: palette.blueTint },
}));
