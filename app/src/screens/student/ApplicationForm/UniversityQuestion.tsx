import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { useAnswer } from './context';
import { searchUniversities } from './searchUniversities';
import { TextQuestion } from './TextQuestion';

const field = 'answers.university';

export function UniversityQuestion({ onNext }: { onNext?: () => void }): ReactElement {
  const [value = '', setValue] = useAnswer(field);
  const [searching, setSearching] = useState(false);
  const matches = searching ? searchUniversities(value).filter((name) => name !== value) : [];

  function finish(): void {
    setSearching(false);
    onNext?.();
  }

  return (
    <>
      <TextQuestion field={field} onType={() => setSearching(true)} onNext={finish} />
      {matches.map((name) => (
        <Row
          key={name}
          icon="school-outline"
          title={name}
          chevron={false}
          onPress={() => {
            setValue(name);
            finish();
          }}
        />
      ))}
    </>
  );
}
