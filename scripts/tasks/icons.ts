import sharp from 'sharp';

const [BLACK, WHITE, RED] = ['#000000', '#FFFFFF', '#FF4245'];

/** A shutter whose ring is in three takes, around a play mark. Drawn in a 100-unit square. */
function mark(ring: string, centre: string): string {
  const takes = [
    [4, 140],
    [162, 84],
    [264, 82],
  ].map(
    ([from, length]) =>
      `<circle cx="50" cy="50" r="44" transform="rotate(-85 50 50)" fill="none"
        stroke="${ring}" stroke-width="7" stroke-linecap="round"
        stroke-dasharray="${arc(length)} 999" stroke-dashoffset="${-arc(from)}"/>`,
  );
  const play = `<path d="M41 33 69 50 41 67Z" fill="${centre}" stroke="${centre}" stroke-width="11" stroke-linejoin="round"/>`;
  return takes.join('') + play;
}

const arc = (degrees = 0) => (degrees / 360) * 2 * Math.PI * 44;

async function draw(name: string, sidePx: number, share: number, art: string, ground = 'none') {
  const margin = 50 / share - 50;
  const side = 100 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="${ground}"/>${art}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`app/assets/${name}.png`);
}

const coloured = mark(WHITE, RED);
await draw('icon', 1024, 0.68, coloured, BLACK);
await draw('favicon', 64, 0.86, coloured, BLACK);
await draw('splash', 512, 1, coloured);
// Android may mask away all but the middle 61%.
await draw('icon-foreground', 1024, 0.5, coloured);
await draw('icon-monochrome', 1024, 0.5, mark(WHITE, WHITE));
await draw('icon-notification', 96, 0.92, mark(WHITE, WHITE));
