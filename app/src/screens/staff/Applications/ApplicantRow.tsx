import {
  formatAmount,
  formatDay,
  formatGpa,
  istanbulDay,
  optionLabel,
  type ApplicationRow,
  type SelectedApplication,
} from '@scholarship/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/application/StatusBadge';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { toggleSelected, useReviewWork } from '@/stores/review';
import { useTable } from './useTable';

const figureNames = ['gpa', 'income', 'submitted'] as const;

export const toSelected = ({ id, status, answers }: ApplicationRow): SelectedApplication => ({
  id,
  status,
  fullName: answers.fullName ?? '',
});

export function TableHead(): ReactElement {
  const t = useReviewText();
  return (
    <View aria-hidden style={[styles.cells, styles.head]}>
      {(['applicant', 'university', ...figureNames, 'status'] as const).map((name) => (
        <Text key={name} variant="overline" numberOfLines={1} style={[styles.heading, columns[name]]}>
          {t(name)}
        </Text>
      ))}
    </View>
  );
}

interface RowProps {
  row: ApplicationRow;
  onOpen: (id: string) => void;
}

/** A table row on a wide screen, and a card on a narrow one. */
export const ApplicantRow = memo(function ApplicantRow({ row, onOpen }: RowProps): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const wide = useTable();
  const selected = useReviewWork((work) => work.selection.has(row.id));
  const { fullName, nationalId, university, classYear = '', gpa } = row.answers;
  const figures = {
    gpa: gpa ? formatGpa(Number(gpa), language) : t('noGpa'),
    income: formatAmount(row.householdIncome, language),
    submitted: formatDay(istanbulDay(row.submittedAt), language, 'short'),
  };
  const who = (
    <View style={wide ? columns.applicant : styles.name}>
      <Text variant="rowTitle">{fullName}</Text>
      <Text variant="caption">
        {row.reference} · {nationalId}
      </Text>
    </View>
  );
  const studies = (
    <>
      <Text variant="detail" color="ink" numberOfLines={2}>
        {university}
      </Text>
      <Text variant="caption">{optionLabel('answers.classYear', classYear, language)}</Text>
    </>
  );

  return (
    <View testID="applicant" style={[wide ? styles.row : styles.card, selected && styles.selected]}>
      <Checkbox
        hideLabel
        label={t('select', { name: fullName })}
        checked={selected}
        onChange={() => toggleSelected(toSelected(row))}
      />
      <Touchable
        onPress={() => onOpen(row.id)}
        style={wide ? [styles.fill, styles.cells] : [styles.fill, styles.stack]}
      >
        {wide ? (
          <>
            {who}
            <View style={columns.university}>{studies}</View>
            {figureNames.map((name) => (
              <Text key={name} variant="detail" color="ink" style={[styles.number, columns[name]]}>
                {figures[name]}
              </Text>
            ))}
            <View style={columns.status}>
              <StatusBadge status={row.status} />
            </View>
          </>
        ) : (
          <>
            <View style={styles.top}>
              {who}
              <StatusBadge status={row.status} />
            </View>
            <View>{studies}</View>
            <View style={styles.figures}>
              {figureNames.map((name) => (
                <View key={name}>
                  <Text variant="caption">{t(name)}</Text>
                  <Text variant="label">{figures[name]}</Text>
                </View>
              ))}
            </View>
          </>
        )}
      </Touchable>
    </View>
  );
});

const columns = StyleSheet.create({
  applicant: { flex: 3 },
  university: { flex: 3 },
  gpa: { width: 80, textAlign: 'right' },
  income: { width: 104, textAlign: 'right' },
  submitted: { width: 84, textAlign: 'right' },
  status: { width: 116, marginLeft: space.sm },
});

const styles = StyleSheet.create({
  head: {
    paddingLeft: sizes.touch + space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  heading: { letterSpacing: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  card: {
    flexDirection: 'row',
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.tealTint },
  fill: { flex: 1 },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
  stack: { gap: space.sm, padding: space.md, paddingLeft: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    maxWidth: 280,
  },
  number: { fontVariant: ['tabular-nums'] },
});
