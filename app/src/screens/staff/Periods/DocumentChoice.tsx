import { docTypeName, documentCatalogue, limits } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { MultiChips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { Edits } from '@/hooks/useEdits';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { docTypesOf, type PeriodForm } from './periodForm';

interface DocumentChoiceProps {
  form: Edits<PeriodForm>;
  /** The foundation's own types from its other periods. */
  known: string[];
  error?: string;
}

export function DocumentChoice({ form: { values, set }, known, error }: DocumentChoiceProps): ReactElement {
  const t = useManageText();
  const language = useLanguage();
  const docTypes = [...new Set([...documentCatalogue, ...known, ...values.requiredDocTypes])];

  function add(): void {
    set('requiredDocTypes')(docTypesOf(values));
    set('ownDocType')('');
  }

  return (
    <>
      <MultiChips
        label={t('requiredDocuments')}
        options={docTypes.map((value) => ({ value, label: docTypeName(value, language) }))}
        values={values.requiredDocTypes}
        onChange={set('requiredDocTypes')}
        hint={t(values.type === 'continuation' ? 'renewalDocumentHint' : 'documentsHint')}
        error={error}
      />
      <Field
        label={t('ownDocument')}
        optional
        hint={t('ownDocumentHint')}
        maxLength={limits.shortText}
        value={values.ownDocType}
        onChangeText={set('ownDocType')}
        onSubmitEditing={add}
        accessory={
          <IconButton icon="add" label={t('addDocument')} disabled={!values.ownDocType.trim()} onPress={add} />
        }
      />
    </>
  );
}
