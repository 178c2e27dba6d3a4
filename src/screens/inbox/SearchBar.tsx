import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { LIMITS_OF_USE } from '../../../core/limits';
import { IconButton } from '../../components/common/IconButton';
import { TextLink } from '../../components/common/TextLink';
import { TextField } from '../../components/forms/TextField';
import { SPACE } from '../../constants/tokens';
import { useKeys } from '../../hooks/device/useKeys';
import { useLowWindow } from '../../hooks/look/useCramped';
import { useRoom } from '../../hooks/look/useRoom';

interface SearchBarProps {
  text: string;
  onChange: (text: string) => void;
  /** Starts selecting rows. */
  onSelect?: () => void;
}

const LABEL = 'Search merchants and notes';
const LEAST_WIDTH_FOR_LABEL = 375;

export function SearchBar({ text, onChange, onSelect }: SearchBarProps): ReactElement {
  const field = useRef<TextInput>(null);
  const { width, textScale } = useRoom();
  const low = useLowWindow();
  useKeys({ '/': () => field.current?.focus() });

  return (
    <View style={[styles.bar, low && styles.besideFilters]}>
      <View style={styles.field}>
        <TextField
          ref={field}
          hideLabel
          label={LABEL}
          placeholder={low || width / textScale < LEAST_WIDTH_FOR_LABEL ? 'Search' : LABEL}
          icon="search-outline"
          value={text}
          onChangeText={onChange}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && field.current?.blur()}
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
      {onSelect && <TextLink label="Select" onPress={onSelect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  besideFilters: { flexGrow: 1, flexBasis: 240 },
  field: { flex: 1 },
  clear: { marginRight: -SPACE.md },
});
