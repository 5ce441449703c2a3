import sharp from 'sharp';
import { sendDueNotices } from '../src/notices/scheduled';
import { useServer } from './support';
import { approved, openPeriod, periodBody } from './support/applications';

const t = useServer();
let staff, student, params;

beforeEach(async () => {
  t.clock.set('2027-10-01T09:00:00Z');
  [staff, student] = [await t.staff(), await t.student()];
  params = { id: staff.foundationId };
});

const page = () => student.api.getFoundation({ params });
const kinds = async () => (await student.api.listNotices()).items.map(({ kind }) => kind);
const runJobsAt = (instant) => {
  t.clock.set(instant);
  return Promise.all([sendDueNotices(t.ctx), sendDueNotices(t.ctx)]);
};

describe('periods', () => {
  test('open at Istanbul midnight', async () => {
    const period = await openPeriod(t, staff, { opensAt: '2027-10-05', monthlyAmount: '4.500,50 TL' });
    expect(period).toMatchObject({ monthlyAmount: 4500.5, firstPaymentMonth: '2027-10', paymentMonths: 9 });
    const apply = async () => (await student.try.createApplication({ body: { periodId: period.id } })).body;
    t.clock.set('2027-10-04T20:59:59Z');
    expect([(await page()).isOpen, (await apply()).code]).toEqual([false, 'period_closed']);
    t.clock.set('2027-10-04T21:00:00Z');
    expect([(await page()).isOpen, (await apply()).status]).toEqual([true, 'draft']);
    expect((await student.api.listFoundations()).items).toContainEqual(
      expect.objectContaining({ ...params, isOpen: true }),
    );
  });

  test.each([
    ['closesAt', { closesAt: '2027-01-01' }],
    ['opensAt', { opensAt: '2027-02-30' }],
    ['monthlyAmount', { monthlyAmount: -1 }],
  ])('a bad %s is refused on creating and editing, and changes nothing', async (field, bad) => {
    const period = await openPeriod(t, staff);
    const refusal = { status: 422, body: { problems: [{ field }] } };
    expect(await staff.try.createPeriod({ body: periodBody(t, bad) })).toMatchObject(refusal);
    expect(await staff.try.updatePeriod({ params: { id: period.id }, body: bad })).toMatchObject(refusal);
    expect((await page()).periods).toEqual([period]);
  });

  test('keep their type and stay once a draft exists, which staff cannot count', async () => {
    const { id } = await openPeriod(t, staff);
    await student.api.createApplication({ body: { periodId: id } });
    expect((await staff.try.updatePeriod({ params: { id }, body: { type: 'continuation' } })).status).toBe(409);
    expect((await staff.try.deletePeriod({ params: { id } })).status).toBe(409);
    expect(Object.values((await staff.api.listPeriods()).items[0].counts)).toEqual([0, 0, 0, 0, 0, 0]);
  });
});

test('another foundation can change nothing here', async () => {
  const period = await openPeriod(t, staff);
  const announcement = await staff.api.createAnnouncement({ body: { title: 'Duyuru', body: 'Metin' } });
  const [other, before] = [await t.staff(), await page()];
  const answers = await Promise.all([
    other.try.updateFoundation({ params, body: { name: 'Başka' } }),
    other.try.updatePeriod({ params: { id: period.id }, body: { title: 'Başka' } }),
    other.try.deletePeriod({ params: { id: period.id } }),
    other.try.updateAnnouncement({ params: { id: announcement.id }, body: { title: 'Başka' } }),
    other.try.deleteAnnouncement({ params: { id: announcement.id } }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  expect(await page()).toEqual(before);
});

test('a logo must be an uploaded image, and is served small', async () => {
  const upload = (bytes) => {
    const body = new FormData();
    body.set('file', new Blob([bytes]), 'logo.png');
    return staff.try.uploadLogo({ params, body });
  };
  expect((await upload('not an image')).status).toBe(415);
  expect((await staff.try.updateFoundation({ params, body: { logoUrl: 'https://example.org/a.png' } })).status).toBe(
    422,
  );
  const image = sharp({ create: { width: 900, height: 900, channels: 3, background: 'teal' } });
  const { logoUrl } = (await upload(await image.png().toBuffer())).body;
  expect((await sharp(await (await fetch(logoUrl)).arrayBuffer()).metadata()).width).toBe(256);
  expect((await staff.api.updateFoundation({ params, body: { logoUrl: null } })).logoUrl).toBeNull();
});

describe('notices', () => {
  test('a follower hears once of an opening and of an announcement, until they switch it off', async () => {
    await student.api.followFoundation({ params });
    await openPeriod(t, staff, { opensAt: '2027-10-03' });
    expect(await kinds()).toEqual([]);
    await runJobsAt('2027-10-02T21:00:00Z');
    await runJobsAt('2027-10-02T21:01:00Z');
    await staff.api.createAnnouncement({ body: { title: 'İlk', body: 'Metin' } });
    await student.api.updateMe({ body: { notifications: { foundationNews: false } } });
    t.clock.advance(1000);
    await staff.api.createAnnouncement({ body: { title: 'İkinci', body: 'Metin' } });
    expect(await kinds()).toEqual(['announcement', 'period_opened']);
    expect((await page()).announcements.map(({ title }) => title)).toEqual(['İkinci', 'İlk']);
  });

  test('a renewal period is announced to those who can renew, and not to mere followers', async () => {
    const scholar = await t.student();
    await approved(t, scholar, await openPeriod(t, staff), staff);
    await student.api.followFoundation({ params });
    await openPeriod(t, staff, { type: 'continuation' });
    expect((await scholar.api.listNotices()).items[0].kind).toBe('period_opened');
    expect(await kinds()).toEqual([]);
  });

  test('a draft brings one three days and one day before, and when the deadline moves', async () => {
    const { id } = await openPeriod(t, staff, { closesAt: '2027-10-15' });
    await student.api.createApplication({ body: { periodId: id } });
    const counts = [];
    for (const day of [11, 12, 13, 14, 15]) {
      await runJobsAt(`2027-10-${day}T09:00:00Z`);
      counts.push((await kinds()).length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
    await staff.api.updatePeriod({ params: { id }, body: { closesAt: '2027-10-30' } });
    expect((await student.api.listNotices()).items[0]).toMatchObject({ kind: 'deadline_moved', periodId: id });
  });

  test('reach the socket, page newest first, and are mailed without the outcome', async () => {
    const socket = await t.socket(student);
    const { id } = await approved(t, student, await openPeriod(t, staff), staff);
    expect((await socket.next('notice')).notice.applicationId).toBe(id);

    const first = await student.api.listNotices({ query: { limit: 2 }, headers: { 'Accept-Language': 'en' } });
    expect([first.unread, first.items[0].body]).toEqual([3, expect.stringContaining('Approved')]);
    expect((await student.api.listNotices({ query: { cursor: first.nextCursor } })).items).toHaveLength(1);
    await student.api.markNoticesRead({ body: { ids: [first.items[0].id] } });
    expect((await student.api.listNotices()).unread).toBe(2);

    const mails = await t.mails(student.user.email);
    expect(mails).toHaveLength(3);
    expect(JSON.stringify(mails)).not.toMatch(/approved|Deneme/i);
  });

  test('are not mailed to a student who turned mail off', async () => {
    await student.api.updateMe({ body: { notifications: { mail: false } } });
    await approved(t, student, await openPeriod(t, staff), staff);
    expect([(await kinds()).length, await t.mails(student.user.email)]).toEqual([3, []]);
  });
});
