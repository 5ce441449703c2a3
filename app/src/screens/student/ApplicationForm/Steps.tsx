import { formSteps, reviewStep, type LegalTexts, type Period } from '@scholarship/domain';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { drafts, useDraftValues } from '@/stores/drafts';
import { stepBeside, type Attachments } from './attachments';
import { FormContext, type Place, type Target } from './context';
import { FormHeader } from './FormHeader';
import { ReviewStep } from './ReviewStep';
import { submitSpot } from './Submission';
import { StepBody } from './StepBody';
import { StepFooter } from './StepFooter';
import { useRoom } from './useRoom';

const stepsBeforeReview = formSteps.map((step) => step.number).filter((number) => number !== reviewStep);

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
  const [target, setTarget] = useState<Target>({});
  /** The place in the review that the student left to change something. */
  const [returnTo, setReturnTo] = useState<string>();
  const room = useRoom();
  const scroll = useRef<ScrollView>(null);
  const body = useRef<View>(null);

  const reveal = useCallback((view: View, animated: boolean) => {
    if (body.current) view.measureLayout(body.current, (_, y) => scroll.current?.scrollTo({ y, animated }));
  }, []);
  const flagged = flaggedSteps.includes(number);
  const scope = useMemo(() => ({ periodId, flagged, target, reveal }), [periodId, flagged, target, reveal]);

  function go(step: number, field?: string, from?: string): void {
    Keyboard.dismiss();
    setTarget({ field });
    setReturnTo(from);
    // Whatever the review names as missing is marked in its own step too.
    if (number === reviewStep) setFlaggedSteps(stepsBeforeReview);
    drafts().edit(periodId, { currentStep: step });
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  function showProblem({ step, field }: Place): void {
    if (step !== number) return go(step, field, submitSpot);
    setFlaggedSteps([...flaggedSteps, step]);
    setTarget({ field, animated: true });
  }

  const step = formSteps[number - 1];
  if (!step) return null;
  const header = (
    <FormHeader
      period={period}
      attachedDocTypes={attachments.attachedDocTypes}
      step={step}
      compact={!room.stepper}
      onSelect={go}
    />
  );
  const footer = number !== reviewStep && (
    <StepFooter
      period={period}
      attachments={attachments}
      step={number}
      onGo={go}
      onProblem={showProblem}
      onReturn={returnTo ? () => go(reviewStep, returnTo) : undefined}
    />
  );
  return (
    <FormContext value={scope}>
      <Screen
        back
        title={step.title[language]}
        subtitle={room.subtitle ? foundationName : undefined}
        action={action}
        scrollRef={scroll}
        header={room.pinned && header}
        footer={room.pinned && footer}
      >
        <View ref={body} collapsable={false} style={styles.body}>
          {!room.subtitle && <Text variant="detail">{foundationName}</Text>}
          {!room.pinned && header}
          {number === reviewStep ? (
            <ReviewStep
              period={period}
              attachments={attachments}
              legal={legal}
              onBack={() => go(stepBeside(number, -1, period))}
              onChange={({ step, field }) => go(step, field, field)}
              onProblem={showProblem}
            />
          ) : (
            <StepBody
              step={step}
              period={period}
              attachments={attachments}
              onFocus={(field) => setTarget({ field, animated: true })}
            />
          )}
          {!room.pinned && footer}
        </View>
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({ body: { gap: space.lg } });
