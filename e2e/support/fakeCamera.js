import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../../server/testing/database.js';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];
const [WHITE, BLACK, NO_COLOUR] = [235, 16, 128];

// EAN-13 draws a digit as four stripes of these widths. The first digit is not drawn: it decides
// which of the next six are mirrored.
const STRIPES = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'];
const MIRRORED = ['', '245', '235', '234', '145', '125', '123', '135', '134', '124'];

function stripesOf(code) {
  const [first, ...digits] = [...code].map(Number);
  const drawn = digits.map((digit, place) =>
    place < 6 && MIRRORED[first].includes(place)
      ? [...STRIPES[digit]].reverse().join('')
      : STRIPES[digit],
  );
  return ['111', ...drawn.slice(0, 6), '11111', ...drawn.slice(6), '111'].join('');
}

/** Chromium's arguments for a camera, and `show(code)`, which puts an EAN-13 before its lens. */
export function fakeCamera() {
  const file = path.join(scratchFolder(), 'camera.y4m');

  function show(code) {
    const row = Buffer.alloc(WIDTH, WHITE);
    let x = (WIDTH - 95 * MODULE) / 2;
    for (const [index, width] of [...stripesOf(code)].entries()) {
      row.fill(index % 2 ? WHITE : BLACK, x, x + width * MODULE);
      x += width * MODULE;
    }
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR);
    writeFileSync(file, Buffer.concat([header, ...Array(HEIGHT).fill(row), colour]));
  }

  show('8901234567890');
  const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
  return { args, show };
}
