import type { ApplicationDetail } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/i18n/common';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { FormDialog } from '../reviewing/FormDialog';
import { useStaffAction } from '../reviewing/useStaffAction';

const noteNames = ['staffNote', 'internalNote'] as const;
type NoteTexts = Record<(typeof noteNames)[number], string>;

const notesOf = ({ staffNote, staffOnly }: ApplicationDetail): NoteTexts => ({
  staffNote: staffNote ?? '',
  internalNote: staffOnly?.internalNote ?? '',
});

export function NotesDialog({
  application,
  onClose,
}: {
  application: ApplicationDetail;
  onClose: () => void;
}): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  // Only an edited note is sent, so that a colleague's change to the other one stands.
  const [edits, setEdits] = useState<Partial<NoteTexts>>({});
  const notes = { ...notesOf(application), ...edits };
  const save = useStaffAction(async () => {
    await api.updateNotes({ params: { id: application.id }, body: edits });
    onClose();
    toast(common('saved'));
  });
  return (
    <FormDialog
      title={t('notes')}
      dirty={Object.keys(edits).length > 0}
      action={save}
      submit={{ label: common('save') }}
      onClose={onClose}
    >
      {noteNames.map((name) => (
        <Field
          key={name}
          label={t(name)}
          hint={t(`${name}Hint`)}
          multiline
          value={notes[name]}
          error={save.problems[name]}
          onChangeText={(text) => setEdits({ ...edits, [name]: text })}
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
