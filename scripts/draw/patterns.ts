import {
  BLACK,
  BLUE,
  circle,
  grid,
  background,
  landscape,
  line,
  path,
  placed,
  portrait,
  randomFrom,
  rect,
  RED,
  stroke,
  through,
  times,
  WHITE,
  YELLOW,
  type Drawing,
} from './svg';

export function tideFans(): Drawing {
  const random = randomFrom(5);
  return portrait(
    background(WHITE),
    grid(6, 27, (column, row) => {
      const ink = [BLUE, BLUE, BLUE, BLUE, BLUE, RED, YELLOW][Math.floor(random() * 7)];
      return times(5, (ring) =>
        circle(
          column * 200 - (row % 2) * 100,
          row * 50,
          100 - ring * 19,
          ring % 2 ? WHITE : ink,
          stroke(BLACK, ring ? 0 : 6),
        ),
      );
    }),
  );
}

export function quarterTurns(): Drawing {
  const random = randomFrom(12);
  const inks = [RED, YELLOW, BLACK, WHITE];
  const shapes = [
    'M-100-100H100A200 200 0 0 1-100 100Z',
    'M-100 0A100 100 0 0 1 100 0ZM-100 100A100 100 0 0 1 100 100Z',
    'M-100-100A200 200 0 0 1 100 100A200 200 0 0 1-100-100Z',
    'M-70 0A70 70 0 1 1 70 0A70 70 0 1 1-70 0Z',
  ];
  const pick = (count: number) => Math.floor(random() * count);
  return portrait(
    grid(4, 6, (column, row) => {
      const back = (column + row * 2 + (row >> 1)) % 4;
      return placed(
        column * 200 + 100,
        row * 200 + 100,
        pick(4) * 90,
        1,
        rect(-100, -100, 200, 200, inks[back]),
        path(shapes[pick(4)], inks[(back + 1 + pick(3)) % 4]),
      );
    }),
  );
}

export function sunflowerSpiral(): Drawing {
  return landscape(
    background(BLACK),
    times(1100, (seed) => {
      const ink = seed < 90 ? WHITE : seed % 21 < 7 && seed > 230 ? RED : YELLOW;
      return placed(
        600,
        450,
        seed * 137.508,
        1,
        circle(23 * Math.sqrt(seed + 0.5), 0, Math.min(17.5, 8 + seed / 45), ink),
      );
    }),
  );
}

export function windingPaths(): Drawing {
  const random = randomFrom(9);
  const turns = Array.from({ length: 9 * 7 }, () => (random() < 0.5 ? 0 : 90));
  const layer = (color: string, width: number) =>
    grid(9, 7, (column, row) =>
      placed(
        column * 150,
        row * 150,
        turns[row * 9 + column],
        1,
        line('M0-75A75 75 0 0 1-75 0M0 75A75 75 0 0 1 75 0', color, width),
      ),
    );
  return landscape(background(YELLOW), layer(BLACK, 56), layer(WHITE, 40), layer(RED, 16));
}

export function ridgeLines(): Drawing {
  const random = randomFrom(21);
  return portrait(
    background(WHITE),
    circle(520, 300, 170, RED),
    times(24, (row) => {
      const [a, b, c] = [row * 0.42 + random() * 0.7, row * 0.9 + random(), random() * 6];
      const ridge = through(160, (t) => [
        t * 840 - 20,
        440 + row * 35 - 62 * Math.sin(t * 6 + a) - 22 * Math.sin(t * 15 + b) - 6 * Math.sin(t * 37 + c),
      ]);
      return path(`${ridge}V1300H-20Z`, row % 6 === 2 ? YELLOW : row % 6 === 5 ? BLACK : WHITE, stroke(BLACK, 6));
    }),
  );
}

export function citrus(): Drawing {
  const slice = (ink: string) =>
    circle(0, 0, 120, ink, stroke(BLACK, 6)) +
    circle(0, 0, 104, WHITE) +
    times(9, (i) => placed(0, 0, i * 40, 1, path('M0-20L-23-84Q0-92 23-84Z', ink, stroke(ink, 9))));
  return landscape(
    background(BLACK),
    grid(6, 5, (column, row) => {
      const isBlood = (column + row * 2) % 3 === 0;
      return placed(
        column * 264 - (row % 2) * 132 + 72,
        row * 228 - 6,
        column * 17 + row * 29,
        1,
        slice(isBlood ? RED : YELLOW),
      );
    }),
  );
}
