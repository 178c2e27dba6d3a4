import { type ReactElement, useState } from 'react';
import { SwitchRow } from '../../components/common/SettingRows';
import { AmountRow } from './AmountRow';

const FIRST_LINE_CENTS = 100_00;

interface LowBalanceRowProps {
  cents: number | null;
  disabled: boolean;
  onChange: (cents: number | null) => void;
}

export function LowBalanceRow({ cents, disabled, onChange }: LowBalanceRowProps): ReactElement {
  const [lastCents, setLastCents] = useState(FIRST_LINE_CENTS);
  return (
    <>
      <SwitchRow
        icon="water-outline"
        label="Below a line"
        hint="If your smart balance dips under it"
        disabled={disabled}
        value={cents !== null}
        onChange={(on) => {
          if (cents !== null) setLastCents(cents);
          onChange(on ? lastCents : null);
        }}
      />
      {cents !== null && <AmountRow icon="remove-outline" label="Your line" {...{ cents, disabled, onChange }} />}
    </>
  );
}
