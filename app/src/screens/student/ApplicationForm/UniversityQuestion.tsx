import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { drafts } from '@/stores/drafts';
import { useAnswer, useFormScope } from './context';
import { searchUniversities } from './searchUniversities';
import { TextQuestion } from './TextQuestion';

const field = 'answers.university';

const Match = memo(function Match({ name, onPick }: { name: string; onPick: (name: string) => void }): ReactElement {
  return <Row icon="school-outline" title={name} chevron={false} onPress={() => onPick(name)} />;
});

/** Follows the typing a moment behind, so that a key is painted before its matches are. Rows are refilled in place. */
function Matches({ onPick }: { onPick: (name: string) => void }): ReactElement[] {
  const [value = ''] = useAnswer(field);
  const typed = useDeferredValue(value, '');
  const names = useMemo(() => searchUniversities(typed).filter((name) => name !== typed), [typed]);
  return names.map((name, index) => <Match key={index} name={name} onPick={onPick} />);
}

export function UniversityQuestion({ onNext }: { onNext?: () => void }): ReactElement {
  const { periodId } = useFormScope();
  const [searching, setSearching] = useState(false);

  function finish(): void {
    setSearching(false);
    onNext?.();
  }

  function pick(name: string): void {
    drafts().edit(periodId, { [field]: name });
    finish();
  }

  return (
    <>
      <TextQuestion field={field} onType={() => setSearching(true)} onNext={finish} />
      {searching && <Matches onPick={pick} />}
    </>
  );
}
