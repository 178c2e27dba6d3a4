import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sampleAlert } from '../../../core/alerts/movements';
import { APP_NAME, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { AppMark } from './Sunrise';
import { Words } from './Words';

/** An alert as the system would draw it. */
export function SampleAlert({ hideAlertDetails = false }: { hideAlertDetails?: boolean }): ReactElement {
  const cramped = useCramped();
  const { body, detail } = sampleAlert({ hideAlertDetails });
  return (
    <View style={styles.alert}>
      {!cramped && <AppMark size={40} />}
      <View style={styles.wording}>
        <View style={styles.top}>
          <Words variant="label" weight="semibold" style={styles.name}>
            {APP_NAME}
          </Words>
          <Words variant="caption" tone="secondary">
            Sample
          </Words>
        </View>
        <Words variant="small" style={!cramped && styles.body}>
          {body}
        </Words>
        {detail && (
          <Words variant="small" tone="secondary">
            {detail}
          </Words>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Three lines high either way, so the switches under it stay put when the wording changes.
  alert: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  wording: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  body: { maxWidth: 240 },
});
