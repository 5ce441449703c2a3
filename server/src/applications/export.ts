import {
  describeAnswer,
  fieldLabels,
  formSteps,
  gpaOf,
  incomeFields,
  istanbulDay,
  istanbulTime,
  statusLabels,
  type FieldKey,
  type FormValues,
  type Language,
  type ReviewFilter,
  type Wording,
} from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import type { Context } from '../context';
import { applications } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { reviewSql } from './reviewFilter';
import { applicationColumns, valuesOf } from './view';

const title: Wording = { tr: 'Başvurular', en: 'Applications' };
const leadingHeaders: Wording[] = [
  { tr: 'Başvuru no', en: 'Reference' },
  { tr: 'Dönem', en: 'Period' },
  { tr: 'Durum', en: 'Status' },
  { tr: 'Gönderim (İstanbul)', en: 'Submitted (Istanbul)' },
];
const answerKeys = formSteps.flatMap((step) => step.fields);
const numberKeys = new Set<FieldKey>([...incomeFields, 'answers.householdSize', 'answers.siblingsStudying']);
const batchRows = 500;

function cellOf(key: FieldKey, values: FormValues, language: Language, submittedAt: Date): string | number | null {
  if (key === 'answers.gpa') return gpaOf(values);
  if (numberKeys.has(key)) return Number(values[key]);
  if (key === 'answers.birthDate' || key.endsWith('.phone')) return String(values[key]);
  return describeAnswer(key, values, language, submittedAt);
}

/** Streams the filtered list as a workbook. A string is always written as text, never as a formula. */
export async function writeExport(
  ctx: Context,
  foundationId: string,
  filter: ReviewFilter,
  language: Language,
  res: Response,
): Promise<void> {
  const { default: excel } = await import('exceljs');
  const { where, whereAfter, orderBy, values } = reviewSql(foundationId, filter);
  res.attachment(`${title[language]} ${istanbulDay(ctx.now())}.xlsx`);
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: res, useSharedStrings: true });
  const sheet = workbook.addWorksheet(title[language], { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = [...leadingHeaders, ...answerKeys.map((key) => fieldLabels[key])].map((header) => ({
    header: header[language],
    width: 24,
  }));

  let after: string | undefined;
  do {
    const rows = await ctx.db
      .select({ ...applicationColumns, periodTitle: periods.title })
      .from(applications)
      .innerJoin(periods, eq(periods.id, applications.periodId))
      .where(after ? whereAfter : where)
      .orderBy(...orderBy)
      .limit(batchRows)
      .execute({ ...values, after });
    for (const row of rows) {
      const answers = valuesOf(row.fields);
      const submittedAt = row.submittedAt ?? row.updatedAt;
      sheet
        .addRow([
          row.reference,
          row.periodTitle,
          statusLabels[row.status][language],
          `${istanbulDay(submittedAt)} ${istanbulTime(submittedAt)}`,
          ...answerKeys.map((key) => cellOf(key, answers, language, submittedAt)),
        ])
        .commit();
    }
    after = rows[batchRows - 1]?.id;
  } while (after && !res.destroyed);
  await workbook.commit();
}
