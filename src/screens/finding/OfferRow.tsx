import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/common/Amount';
import { Icon, IconDisc } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import type { IconLook } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';

interface OfferRowProps {
  look: IconLook;
  offer: { name: string; amountCents: number; ticked: boolean };
  line: string;
  amountTone?: Tone;
  onOpen(): void;
  onTick(ticked: boolean): void;
}

/** The row opens the offer, and the tick beside it is a control of its own. */
export function OfferRow({ look, offer, line, amountTone = 'text', onOpen, onTick }: OfferRowProps): ReactElement {
  const cramped = useCramped();
  const { name, amountCents, ticked } = offer;
  return (
    <View style={styles.row}>
      <Tappable onPress={onOpen} style={styles.opener}>
        {!cramped && <IconDisc size={36} name={look.name} tone={ticked ? look.tone : 'secondary'} />}
        <View style={styles.wording}>
          <View style={!cramped && styles.heading}>
            <Words weight="medium" tone={ticked ? 'text' : 'secondary'} numberOfLines={2} style={styles.name}>
              {name}
            </Words>
            <Amount cents={amountCents} tone={ticked ? amountTone : 'secondary'} />
          </View>
          <Words variant="small" tone="secondary">
            {line}
          </Words>
        </View>
      </Tappable>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        aria-label={name}
        onPress={() => onTick(!ticked)}
        style={styles.tick}
      >
        <Icon size={26} name={ticked ? 'checkmark-circle' : 'ellipse-outline'} tone={ticked ? 'blue' : 'secondary'} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  wording: { flex: 1 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  name: { flexShrink: 1 },
  tick: { width: 50, alignItems: 'center' },
});
