import { formSteps, reviewStep, type FormProblem, type LegalTexts, type Period } from '@scholarship/domain';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { drafts, useDraftValues } from '@/stores/drafts';
import { FormContext, type FormScope } from './context';
import { FormHeader } from './FormHeader';
import { ReviewStep } from './ReviewStep';
import type { Attachments } from './Slots';
import { StepBody } from './StepBody';
import { StepFooter } from './StepFooter';
import { useKeyboardShown } from './useKeyboardShown';

interface StepsProps {
  foundationName: string;
  period: Period;
  attachments: Attachments;
  legal: LegalTexts | undefined;
  action: ReactNode;
}

export function Steps({ foundationName, period, attachments, legal, action }: StepsProps): ReactElement | null {
  const language = useLanguage();
  const periodId = period.id;
  const number = useDraftValues(periodId, (values) => values.currentStep ?? 1);
  const [flaggedSteps, setFlaggedSteps] = useState<number[]>([]);
  const [target, setTarget] = useState<FormScope['target']>();
  const [returning, setReturning] = useState(false);
  const typing = useKeyboardShown();
  const scroll = useRef<ScrollView>(null);
  const body = useRef<View>(null);

  const reveal = useCallback((view: View) => {
    if (body.current) view.measureLayout(body.current, (_, y) => scroll.current?.scrollTo({ y }));
  }, []);
  const flagged = flaggedSteps.includes(number);
  const scope = useMemo(() => ({ periodId, flagged, target, reveal }), [periodId, flagged, target, reveal]);

  function go(step: number, fromReview = false): void {
    Keyboard.dismiss();
    setTarget(undefined);
    setReturning(fromReview);
    // Whatever the review names as missing is marked in its own step too.
    if (number === reviewStep)
      setFlaggedSteps(formSteps.map((each) => each.number).filter((each) => each !== reviewStep));
    drafts().edit(periodId, { currentStep: step });
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  function showProblem({ step, field }: FormProblem): void {
    if (step !== number) go(step, true);
    setFlaggedSteps((steps) => [...steps, step]);
    setTarget({ field });
  }

  const step = formSteps[number - 1];
  if (!step) return null;
  const progress = { period, attachedDocTypes: attachments.attachedDocTypes, step: number };
  return (
    <FormContext value={scope}>
      <Screen
        back
        title={step.title[language]}
        subtitle={typing ? undefined : foundationName}
        action={action}
        scrollRef={scroll}
        header={<FormHeader {...progress} compact={typing} onSelect={go} />}
        footer={
          number === reviewStep ? undefined : (
            <StepFooter {...progress} flagged={flagged} returning={returning} onGo={go} onProblem={showProblem} />
          )
        }
      >
        <View ref={body} collapsable={false} style={styles.body}>
          {number === reviewStep ? (
            <ReviewStep
              period={period}
              attachments={attachments}
              legal={legal}
              onBack={() => go(number - 1)}
              onChange={(to) => go(to, true)}
              onProblem={showProblem}
            />
          ) : (
            <StepBody step={step} period={period} attachments={attachments} onFocus={(field) => setTarget({ field })} />
          )}
        </View>
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({ body: { gap: space.lg } });
