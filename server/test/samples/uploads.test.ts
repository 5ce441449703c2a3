import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { useServer } from '../support';
import { draftWithSlots } from '../support/uploads';

const t = useServer();
const sample = (name) => readFileSync(new URL(`../../../../shared/samples/${name}`, import.meta.url));

async function send(name) {
  const draft = await draftWithSlots(t);
  const { status, body } = await draft.upload(sample(name), { name });
  return { status, body, stored: status < 300 ? await draft.download(body) : undefined };
}

const sketchOf = (image) => sharp(image).resize(24, 36, { fit: 'fill' }).greyscale().raw().toBuffer();

test.each(['Portrait_1.jpg', 'Portrait_3.jpg', 'Portrait_6.jpg'])('%s is the same picture, upright', async (name) => {
  const { stored } = await send(name);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1200, height: 1800 });
  const [found, upright] = [await sketchOf(stored), await sketchOf(sample('Portrait_1.jpg'))];
  const meanDifference = found.reduce((sum, grey, index) => sum + Math.abs(grey - upright[index]), 0) / found.length;
  expect(meanDifference).toBeLessThan(3);
});

test('progressive.jpg loses its GPS tags', async () => {
  expect((await sharp(sample('progressive.jpg')).metadata()).exif).toBeDefined();
  const { exif, xmp } = await sharp((await send('progressive.jpg')).stored).metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test.each(['alpha-basn6a08.png', 'interlaced-basi2c08.png'])('%s is accepted', async (name) => {
  expect(await sharp((await send(name)).stored).metadata()).toMatchObject({ format: 'png', width: 32, height: 32 });
});

test.each(['minimal-document.pdf', 'pdflatex-4-pages.pdf', 'print-restricted.pdf'])(
  '%s is kept as it is',
  async (name) => {
    expect((await send(name)).stored.equals(sample(name))).toBe(true);
  },
);

test.each([
  ['zPug_3.heic', 415, 'file_heic'],
  ['libreoffice-writer-password.pdf', 422, 'file_locked'],
])('%s is refused with advice', async (name, status, code) => {
  expect(await send(name)).toMatchObject({ status, body: { code } });
});
