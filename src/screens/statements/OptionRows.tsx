import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FileQuestion } from '../../../core/statements/api';
import { Icon } from '../../components/common/Icon';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { DetailRow } from './DetailRow';

interface OptionRowsProps {
  question: FileQuestion;
  /** The answer that stands, if there is one. */
  answer?: string;
  onAnswer: (name: FileQuestion['name'], value: string) => void;
}

function iconFor(name: FileQuestion['name'], index: number): IconName {
  if (name === 'spending') return index === 0 ? 'arrow-up-outline' : 'arrow-down-outline';
  if (name === 'account') return 'wallet-outline';
  return name === 'dates' ? 'calendar-outline' : 'list-outline';
}

/** A question about a file, answered with one tap. */
export function OptionRows({
  question: { name, text, detail, options },
  answer,
  onAnswer,
}: OptionRowsProps): ReactElement {
  return (
    <View role="group" aria-label={text} style={{ gap: SPACE.sm }}>
      <Words level={answer ? 3 : 2} variant={answer ? 'body' : 'section'} weight="semibold">
        {text}
      </Words>
      {!answer && (
        <Words variant="small" tone="secondary">
          {detail}
        </Words>
      )}
      <RowGroup inset={68}>
        {options.map(({ value, label, hint }, index) => (
          <DetailRow
            key={value}
            icon={iconFor(name, index)}
            title={label}
            subtitle={value === answer ? 'How we read it' : hint}
            trailing={value === answer && <Icon name="checkmark" tone="blue" />}
            onPress={() => onAnswer(name, value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
