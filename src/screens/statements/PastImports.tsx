import type { ReactElement } from 'react';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { RowGroup } from '../../components/common/RowGroup';
import { useOnline } from '../../hooks/data/useOnline';
import { useToday } from '../../hooks/data/useSnapshot';
import { usePastImports } from '../../hooks/statements/usePastImports';
import { DetailRow } from './DetailRow';
import { spanWords } from './statementWords';

export function PastImports({ accountId }: { accountId: string }): ReactElement | null {
  const { query, undo } = usePastImports(accountId);
  const today = useToday();
  const online = useOnline();
  if (!query.data) return online ? <AwaitingQuery query={query} /> : null;
  if (!query.data.length) return null;
  return (
    <RowGroup title="Files added" inset={68}>
      {query.data.map((past) => {
        const title = past.fileName ?? (past.canUndo ? 'A file' : 'Earlier files');
        return (
          <DetailRow
            key={past.id}
            icon="document-text-outline"
            title={title}
            subtitle={`${groupDigits(past.added)} added · ${spanWords(past, today)}`}
            trailing={
              past.canUndo && (
                <ActionButton
                  compact
                  variant="secondary"
                  label="Undo"
                  aria-label={`Undo ${title}`}
                  disabled={!online}
                  onPress={() => undo(past.id)}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
