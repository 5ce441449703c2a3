// Puts four of the tour's pictures side by side for the README. Run `npm run screenshots` first.
import sharp from 'sharp';

const shots = ['Dashboard-loaded', 'Foundation-loaded', 'ApplicationForm-step-5', 'ApplicationDetail-loaded'];
const width = 300;

const pictures = await Promise.all(
  shots.map((name) => sharp(`test-results/screens/tr-390/${name}.png`).resize(width).toBuffer()),
);
const border = { top: 8, bottom: 8, left: 8, right: 8, background: '#D0D8DC' };
const row = await sharp(pictures, { join: { across: shots.length, shim: 8, background: border.background } })
  .png()
  .toBuffer();
await sharp(row).extend(border).png({ palette: true }).toFile('docs/screens.png');
