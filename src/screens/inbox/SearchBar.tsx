import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import type { FoundTotals } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { formatCents } from '../../../core/money';
import { groupDigits } from '../../../core/text';
import { IconButton } from '../../components/common/IconButton';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { LARGEST_TAB_SCALE } from '../../constants/typography';
import { useKeys } from '../../hooks/device/useKeys';
import { useCramped } from '../../hooks/look/useCramped';

interface SearchBarProps {
  text: string;
  onChange: (text: string) => void;
  totals: FoundTotals | undefined;
  /** Given where the field opens on request, and so takes the focus. */
  onClose?: () => void;
  /** Starts selecting rows. */
  onSelect?: () => void;
}

function totalWords({ count, inCents, outCents, movedCents }: FoundTotals): string {
  const sums = Object.entries({ out: -outCents, in: inCents, moved: movedCents }).filter(([, cents]) => cents);
  return [`${groupDigits(count)} found`, ...sums.map(([way, cents]) => `${formatCents(cents)}\u00a0${way}`)].join(
    ' · ',
  );
}

export function SearchBar({ text, onChange, totals, onClose, onSelect }: SearchBarProps): ReactElement {
  const field = useRef<TextInput>(null);
  const cramped = useCramped();
  useKeys({ '/': () => field.current?.focus() });
  const leave = (): void => (text || !onClose ? field.current?.blur() : onClose());

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <View style={styles.grown}>
          <TextField
            ref={field}
            hideLabel
            autoFocus={onClose !== undefined}
            label="Search by name, note or amount"
            placeholder={cramped ? 'Search' : 'Name, note or amount'}
            icon="search-outline"
            value={text}
            onChangeText={onChange}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && leave()}
            maxLength={LIMITS_OF_USE.searchLength}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            suffix={
              text ? (
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  size={20}
                  onPress={() => onChange('')}
                  style={styles.clear}
                />
              ) : null
            }
          />
        </View>
        {onClose && <TextLink label="Done" onPress={onClose} />}
      </View>
      {text.trim() !== '' && (
        <View style={[styles.line, styles.totals]}>
          <Words role="status" variant="label" maxFontSizeMultiplier={LARGEST_TAB_SCALE} style={styles.grown}>
            {totals?.count ? totalWords(totals) : ''}
          </Words>
          {onSelect && <TextLink label="Select" onPress={onSelect} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  totals: { minHeight: TOUCH_TARGET, marginBottom: -SPACE.xs },
  grown: { flex: 1 },
  clear: { marginRight: -SPACE.md },
});
