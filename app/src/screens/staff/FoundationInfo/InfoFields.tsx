import { defaultLegalTexts, defaultRetentionMonths } from '@scholarship/domain';
import { Fragment, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { Text } from '@/components/ui/Text';
import type { Edits } from '@/hooks/useEdits';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import { useLanguage } from '@/i18n/language';
import { legalFields, monthsIn, type InfoForm } from './infoForm';

interface FieldsProps {
  form: Edits<InfoForm>;
  problems: Record<string, string | undefined>;
}

function useBinding({ form, problems }: FieldsProps): (field: keyof InfoForm) => FieldProps {
  const t = useFoundationInfoText();
  return (field) => ({
    label: t(field),
    value: form.values[field],
    onChangeText: form.set(field),
    error: problems[field],
  });
}

export function PageFields(props: FieldsProps): ReactElement {
  const t = useFoundationInfoText();
  const bind = useBinding(props);
  return (
    <>
      <Card title={t('introduction')}>
        <Field {...bind('name')} />
        <Field {...bind('about')} multiline numberOfLines={6} />
        <Field {...bind('conditions')} multiline numberOfLines={6} hint={t('conditionsHint')} />
      </Card>
      <Card title={t('contact')} subtitle={t('contactDetail')}>
        <FieldRow least={240}>
          <Field {...bind('contactEmail')} keyboardType="email-address" autoCapitalize="none" autoCorrect={false} />
          <Field {...bind('contactPhone')} keyboardType="phone-pad" />
          <Field {...bind('website')} keyboardType="url" autoCapitalize="none" autoCorrect={false} />
        </FieldRow>
        <Field {...bind('address')} multiline />
      </Card>
    </>
  );
}

export function LegalFields(props: FieldsProps): ReactElement {
  const t = useFoundationInfoText();
  const language = useLanguage();
  const bind = useBinding(props);
  const { values, set } = props.form;
  const defaults = defaultLegalTexts(
    { name: values.name, retentionMonths: monthsIn(values.retentionMonths) || defaultRetentionMonths },
    language,
  );

  return (
    <>
      <Banner message={t('lawyer')} />
      <Card title={t('retention')}>
        <Field {...bind('retentionMonths')} keyboardType="number-pad" hint={t('retentionHint')} />
      </Card>
      <Card title={t('legalTexts')} subtitle={t('legalDetail')}>
        {legalFields.map((field) => (
          <Fragment key={field}>
            <Field {...bind(field)} multiline numberOfLines={6} placeholder={defaults[field]} />
            {values[field] ? (
              <Text variant="caption">{t('ownWording')}</Text>
            ) : (
              <Button
                compact
                variant="text"
                label={t('startFromDefault')}
                accessibilityLabel={`${t('startFromDefault')}: ${t(field)}`}
                onPress={() => set(field)(defaults[field])}
              />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
