import type { ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormDialog } from '@/components/shell/FormDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';
import type { DialogProps } from './dialogProps';

const noteNames = ['staffNote', 'internalNote'] as const;
type NoteTexts = Record<(typeof noteNames)[number], string>;

const notesOf = ({ staffNote, staffOnly }: ApplicationDetail): NoteTexts => ({
  staffNote: staffNote ?? '',
  internalNote: staffOnly?.internalNote ?? '',
});

export function NotesDialog({ application, onClose }: DialogProps): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const saved = notesOf(application);
  const { values, changed, set, dirty } = useEdits(saved);
  const form = useStaffForm({ dirty, saved, typed: values }, async (seen) => {
    await api.updateNotes({ params: { id: application.id }, body: { ...changed, seen: seen(changed) } });
    onClose();
    return common('saved');
  });
  return (
    <FormDialog title={t('notes')} form={form} onClose={onClose}>
      {noteNames.map((name) => (
        <Field
          key={name}
          label={t(name)}
          hint={t(`${name}Hint`)}
          multiline
          value={values[name]}
          error={form.problems[name]}
          onChangeText={set(name)}
        />
      ))}
    </FormDialog>
  );
}

export function NotesCard({
  application,
  onEdit,
}: {
  application: ApplicationDetail;
  onEdit: () => void;
}): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const notes = notesOf(application);
  return (
    <Card
      title={t('notes')}
      action={
        <Button label={common('edit')} accessibilityLabel={t('editNotes')} variant="text" compact onPress={onEdit} />
      }
    >
      {noteNames.map((name) => (
        <View key={name}>
          <Text variant="label">{t(name)}</Text>
          <Text selectable color={notes[name] ? 'ink' : 'secondary'}>
            {notes[name] || t('noNote')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
