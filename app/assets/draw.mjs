// Redraws the images in this folder: node app/assets/draw.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ink = '#0F1419';
const teal = '#32BCAD';

// A graduation cap whose crown is a tick, drawn around the origin.
const mark = `
  <path d="M0-250 330-100 0 50-330-100Z" fill="${ink}" stroke="${ink}" stroke-width="36" stroke-linejoin="round"/>
  <path d="M-290-90V60" stroke="${ink}" stroke-width="26" stroke-linecap="round"/>
  <circle cx="-290" cy="84" r="34" fill="${ink}"/>
  <path d="M-140 130-20 245 215 70" fill="none" stroke="#FFFFFF" stroke-width="76" stroke-linecap="round" stroke-linejoin="round"/>`;

const images = {
  icon: { size: 1024, scale: 1, ground: `<rect width="1024" height="1024" fill="${teal}"/>`, opaque: true },
  // Android's masks keep only the middle two thirds.
  'adaptive-icon': { size: 1024, scale: 0.7, ground: `<rect width="1024" height="1024" fill="${teal}"/>` },
  splash: { size: 512, scale: 0.9, ground: `<circle cx="512" cy="512" r="512" fill="${teal}"/>` },
  // Android's status bar draws only the outline, so an opaque ground would show as a blank square.
  notification: { size: 96, scale: 1.35, ground: '', white: true },
  favicon: { size: 96, scale: 1.15, ground: `<rect width="1024" height="1024" rx="220" fill="${teal}"/>` },
};

for (const [name, { size, scale, ground, opaque, white }] of Object.entries(images)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${ground}<g transform="translate(512 512) scale(${scale})">${white ? mark.replaceAll(ink, '#FFFFFF') : mark}</g></svg>`;
  const image = sharp(new TextEncoder().encode(svg)).resize(size);
  await (opaque ? image.removeAlpha() : image).toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
