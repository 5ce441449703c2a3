import excel from 'exceljs';
import { useServer } from './support';
import { openPeriod, readyDraft, submitted } from './support/applications';

const t = useServer();

const applicants = [
  { fullName: 'Zeytin Örnek', gpa: '2,5', fatherIncome: '30.000' },
  { fullName: 'İpek Örnek', gpa: '3,9', fatherIncome: '10.000', nationalId: '19191919190' },
  { fullName: 'Işık Örnek', classYear: '1', noGpaYet: true, fatherIncome: '20.000' },
  { fullName: 'Çağrı', gpa: '3,1', fatherIncome: '0', statement: '=1+1' },
];

async function scene() {
  const staff = await t.staff();
  const period = await openPeriod(t, staff);
  const rows = [];
  for (const answers of applicants) {
    t.clock.advance(1000);
    const student = await t.student();
    rows.push({ student, ...(await submitted(t, student, period, answers)) });
  }
  const draft = await readyDraft(t, await t.student(), period, { fullName: 'Taslak Örnek' });
  return { staff, period, rows, draft };
}

const firstNames = ({ items }) => items.map((row) => row.answers.fullName.split(' ')[0]);

describe('the staff list', () => {
  let staff, period, rows;
  beforeAll(async () => ({ staff, period, rows } = await scene()));
  const list = (query) => staff.api.listApplications({ query });

  test.each([
    [{}, ['Çağrı', 'Işık', 'İpek', 'Zeytin']],
    [{ order: 'asc' }, ['Zeytin', 'İpek', 'Işık', 'Çağrı']],
    [{ sort: 'gpa' }, ['İpek', 'Çağrı', 'Zeytin', 'Işık']],
    [{ sort: 'income' }, ['Çağrı', 'İpek', 'Işık', 'Zeytin']],
    [{ sort: 'name' }, ['Çağrı', 'Işık', 'İpek', 'Zeytin']],
  ])('pages in order for %j', async (query, expected) => {
    const first = await list({ ...query, limit: 3 });
    const second = await list({ ...query, limit: 3, cursor: first.nextCursor });
    expect([...firstNames(first), ...firstNames(second)]).toEqual(expected);
    expect([first.total, second.nextCursor]).toEqual([4, null]);
  });

  test('searches by name in any order and spelling, and by reference', async () => {
    expect(firstNames(await list({ q: 'ornek ISIK' }))).toEqual(['Işık']);
    expect(await list({ q: rows[1].reference.toLowerCase() })).toMatchObject({ total: 1, items: [{ id: rows[1].id }] });
    expect((await list({ q: '%' })).total).toBe(0);
  });

  test('pages through a search that hundreds match, in order', async () => {
    const crowded = await scene();
    await t.ctx.database.query(
      `with students as (
         insert into users (password_hash, role, full_name) select '', 'student', n from generate_series(100, 699) n
         returning id, full_name)
       insert into applications select (jsonb_populate_record(applications, jsonb_build_object('id', students.id,
         'student_id', students.id, 'reference', full_name, 'name_key', full_name, 'search_key', 'ornek kopya'))).*
       from applications, students where applications.id = $1`,
      [crowded.rows[0].id],
    );
    const query = { q: 'kopya', sort: 'name', limit: 200 };
    const first = await crowded.staff.api.listForReview({ query });
    const second = await crowded.staff.api.listForReview({ query: { ...query, cursor: first.nextCursor } });
    const references = [...first.items, ...second.items].map(({ reference }) => Number(reference));
    expect(references).toEqual(Array.from({ length: 400 }, (_, n) => 100 + n));
    expect([first.total, (await crowded.staff.api.listForReview({ query: { q: 'ornek' } })).total]).toEqual([600, 603]);
  });

  test('never shows a draft or a whole national ID', async () => {
    expect(await list({ status: 'draft' })).toMatchObject({ total: 0, items: [] });
    expect((await list({ q: 'taslak' })).total).toBe(0);
    const page = await list({ periodId: period.id });
    expect(page.counts).toEqual({
      submitted: 4,
      under_review: 0,
      interview: 0,
      approved: 0,
      rejected: 0,
      withdrawn: 0,
    });
    expect(JSON.stringify(page)).not.toContain('10000000146');
    expect((await staff.api.selectApplications()).items).toHaveLength(4);
  });

  test('shows nothing to another foundation', async () => {
    const other = await t.staff();
    expect(await other.api.listForReview({ query: { periodId: period.id } })).toMatchObject({ total: 0, items: [] });
    expect((await other.try.getApplication({ params: { id: rows[0].id } })).status).toBe(403);
  });

  test('refuses a made-up cursor and too long a page', async () => {
    expect((await staff.try.listApplications({ query: { cursor: 'x' } })).status).toBe(400);
    expect((await staff.try.listApplications({ query: { limit: 201 } })).status).toBe(422);
  });

  test('flags a national ID repeated in the period', async () => {
    const flag = async ({ id }) => (await staff.api.getApplication({ params: { id } })).staffOnly.nationalIdRepeated;
    expect([await flag(rows[0]), await flag(rows[1])]).toEqual([true, false]);
  });

  test('exports text as text, and no draft', async () => {
    const { body } = await staff.try.exportApplications();
    const [sheet] = (await new excel.Workbook().xlsx.load(body)).worksheets;
    expect(sheet.rowCount).toBe(5);
    expect(sheet.getRow(2).values).toEqual(
      expect.arrayContaining(['Çağrı', '+905000000000', '10000000146', '=1+1', 3.1]),
    );
  });

  test('an export link ends with its session', async () => {
    const colleague = await t.staff(staff.foundationId);
    const { url } = await colleague.api.getExportLink({ query: { q: 'ipek' } });
    const workbook = await new excel.Workbook().xlsx.load(Buffer.from(await (await fetch(url)).arrayBuffer()));
    expect(workbook.worksheets[0].rowCount).toBe(2);
    await colleague.api.signOut();
    expect((await fetch(url)).status).toBe(401);
  });
});

describe('status changes', () => {
  let staff, rows, draft;
  beforeEach(async () => ({ staff, rows, draft } = await scene()));
  const move = ({ id }, from, to, note?) => staff.try.changeStatus({ params: { id }, body: { from, to, note } });
  const read = ({ student, id }) => student.api.getApplication({ params: { id } });

  test('two reviewers at once give one move and one 409', async () => {
    await move(rows[0], 'submitted', 'under_review');
    const answers = await Promise.all(['approved', 'rejected'].map((to) => move(rows[0], 'under_review', to)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await read(rows[0])).events).toHaveLength(3);
    expect((await rows[0].student.api.listNotices()).items).toHaveLength(3);
  });

  test('a skipped step, and an interview with no date, are refused', async () => {
    expect((await move(rows[0], 'submitted', 'approved')).body.code).toBe('illegal_move');
    await move(rows[0], 'submitted', 'under_review');
    expect((await move(rows[0], 'under_review', 'interview')).body.code).toBe('interview_needs_date');
  });

  test('the student sees their note and never the internal one', async () => {
    await move(rows[0], 'submitted', 'under_review', 'Belgeleriniz tamam');
    await staff.api.updateNotes({ params: { id: rows[0].id }, body: { internalNote: 'Gizli not' } });
    const seen = [await read(rows[0]), await rows[0].student.api.listApplications()];
    expect(seen[0].staffNote).toBe('Belgeleriniz tamam');
    expect(JSON.stringify(seen)).not.toContain('Gizli not');
  });

  test('a bulk change writes each legal move with one notice, and reports each row', async () => {
    await rows[1].student.api.withdrawApplication({ params: { id: rows[1].id } });
    const items = [rows[0], rows[1], draft].map(({ id }) => ({ id, from: 'submitted' }));
    const { results } = await staff.api.changeStatuses({ body: { items, to: 'approved' } });
    expect(results.map(({ ok, code }) => code ?? ok)).toEqual([true, 'status_changed', 'not_found']);
    const { events, payments } = await read(rows[0]);
    expect(events.map(({ to }) => to)).toEqual(['submitted', 'under_review', 'approved']);
    expect(payments).toHaveLength(9);
    expect((await rows[0].student.api.listNotices()).items).toHaveLength(2);
    expect((await staff.api.listForReview()).counts).toMatchObject({
      submitted: 2,
      under_review: 0,
      approved: 1,
      withdrawn: 1,
    });
  });
});
