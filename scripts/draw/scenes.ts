import {
  BLACK,
  BLUE,
  circle,
  GREEN,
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

function stars(seed: number, count: number, height: number): string {
  const random = randomFrom(seed);
  return times(count, () => circle(random() * 1200, random() * height, 2.5 + random() * 4, WHITE));
}

export function koiPond(): Drawing {
  const body = 'M0-210C62-190 84-80 58 30C44 100 16 160-22 215C-20 150-44 90-62 20C-84-80-58-190 0-210Z';
  const fin =
    path('M0 0C50-10 100 30 112 84C60 84 14 56 0 0Z', WHITE, stroke(BLACK, 5)) + line('M20 18L84 62', BLACK, 4);
  const koi = (patch: string) => [
    placed(56, -90, 0, 1, fin),
    placed(-56, -90, 105, 1, fin),
    placed(-16, 195, 30, 1.15, fin),
    placed(-16, 195, 105, 1.15, fin),
    path(body, WHITE, stroke(BLACK, 6)),
    path('M0-190C34-186 44-140 20-116C-10-100-44-140-28-172Z', patch),
    path('M-50-70C-10-100 60-80 58-30C50 20-10-10-30 30C-58 20-66-40-50-70Z', patch),
    path('M34 50C30 100 10 130-4 146C-22 110-24 70 34 50Z', patch),
    circle(40, -158, 7, BLACK),
    circle(-42, -150, 7, BLACK),
  ];
  const pad =
    path('M0 0L96-28A100 100 0 1 1 80-60Z', GREEN, stroke(WHITE, 5)) +
    times(7, (i) => placed(0, 0, i * 45 + 10, 1, line('M14 0H72', WHITE, 4)));
  const lily =
    times(8, (i) => placed(0, 0, i * 45, 1, path('M0 0Q26-34 0-66Q-26-34 0 0Z', WHITE, stroke(BLACK, 4)))) +
    circle(0, 0, 17, YELLOW);
  return portrait(
    background(BLACK),
    times(7, (i) => circle(400, 600, 110 + i * 92, 'none', `${stroke(WHITE, 4)} stroke-dasharray="${90 + i * 50} 46"`)),
    placed(270, 520, 24, 1.25, ...koi(RED)),
    placed(545, 700, 204, 1.25, ...koi(YELLOW)),
    placed(650, 150, 130, 1.3, pad),
    placed(130, 1060, -40, 1.5, pad),
    placed(660, 170, 0, 1.1, lily),
    placed(140, 1050, 15, 1.2, lily),
  );
}

export function redSunPeaks(): Drawing {
  const peak = (x: number, y: number, scale: number) =>
    placed(
      x,
      y,
      0,
      scale,
      path('M0 0L420 600H-420Z', BLACK, stroke(WHITE, 8)),
      path('M0 12L100 156L52 130L22 196L-18 132L-62 176L-88 138Z', WHITE),
    );
  return portrait(
    background(WHITE),
    circle(400, 400, 270, RED),
    times(4, (i) => line(`M${[40, 110, 540, 600][i]} ${[260, 300, 420, 460][i]}h190`, YELLOW, 22)),
    peak(640, 620, 0.8),
    peak(310, 480, 1),
    rect(0, 920, 800, 280, WHITE),
    times(8, (i) => line(`M${60 + i * 36} ${955 + i * 30}H${740 - i * 36}`, i % 2 ? YELLOW : RED, 14)),
  );
}

export function desertRoad(): Drawing {
  const cactus = line('M0 0V-230M0-80H-40Q-62-80-62-104V-160M0-120H38Q60-120 60-144V-190', BLACK, 36);
  return landscape(
    background(YELLOW),
    times(9, (i) => placed(600, 560, i * 20 - 80, 1, path('M0 0L-70-900H70Z', WHITE))),
    circle(600, 520, 215, RED, stroke(YELLOW, 30)),
    path(
      'M0 580V420H70L100 330H230L262 470L340 500L400 580ZM820 580L880 480L905 390H985L1005 470H1060L1085 350H1200V580Z',
      BLACK,
    ),
    rect(0, 575, 1200, 325, RED),
    path('M585 575H615L900 900H300Z', BLACK, stroke(WHITE, 8)),
    times(4, (i) => line(`M600 ${600 + i * i * 17 + i * 26}v${10 + i * 17}`, YELLOW, 5 + i * 4)),
    placed(190, 860, 0, 1.1, cactus),
    placed(1000, 770, 0, 0.7, cactus),
  );
}

export function nightWatch(): Drawing {
  const cat =
    'M-110 0C-150-110-110-220-62-272C-96-310-92-360-78-388L-84-462L-30-420Q0-428 30-420L84-462L78-388C92-360 96-310 62-272C110-220 150-110 110 0Z';
  const eye = (x: number) =>
    placed(x, -356, 0, 1, path('M-24 0Q0-22 24 0Q0 22-24 0Z', YELLOW), line('M0-9V9', BLACK, 7));
  return portrait(
    background(BLACK),
    stars(3, 90, 900),
    circle(400, 540, 345, YELLOW),
    circle(190, 430, 34, WHITE),
    circle(600, 390, 20, WHITE),
    circle(560, 320, 12, WHITE),
    placed(
      390,
      900,
      0,
      1.15,
      path(cat, BLACK),
      eye(-36),
      eye(36),
      line('M-62-274Q0-246 62-274', RED, 16),
      circle(0, -244, 13, WHITE),
      line('M100-20C210-20 160-150 215-200', BLACK, 32),
    ),
    times(40, (i) =>
      rect((i % 8) * 130 - (Math.floor(i / 8) % 2) * 65, 900 + Math.floor(i / 8) * 62, 130, 62, RED, stroke(WHITE, 6)),
    ),
  );
}

export function lighthouse(): Drawing {
  const swell = (row: number) =>
    path(
      `${through(120, (t) => [t * 1240 - 20, 690 + row * 58 + 30 * Math.abs(Math.sin(t * 22 + row * 1.6))])}V920H-20Z`,
      row % 2 ? BLACK : BLUE,
      stroke(WHITE, 7),
    );
  const band = (i: number) => path(`M${-48 - i * 7} ${i * 72}H${48 + i * 7}l7 72H${-55 - i * 7}Z`, i % 2 ? WHITE : RED);
  return landscape(
    background(BLACK),
    stars(8, 70, 640),
    path('M600 215L0 70V340ZM600 215L1200 70V340Z', YELLOW),
    placed(
      600,
      270,
      0,
      1,
      times(6, band),
      rect(-40, -92, 80, 86, WHITE, stroke(BLACK, 8)),
      circle(0, -52, 20, YELLOW),
      path('M-62-92L0-156L62-92Z', RED),
      rect(-72, -12, 144, 18, WHITE),
      line('M0 96v24M0 240v24', BLACK, 22),
    ),
    path('M400 740L470 668L560 650L690 660L760 690L810 750Z', BLACK, stroke(WHITE, 7)),
    times(4, swell),
  );
}

export function poppies(): Drawing {
  const bloom =
    times(5, (i) => placed(0, 0, i * 72, 1, circle(0, -52, 62, RED, stroke(WHITE, 5)))) +
    circle(0, 0, 34, BLACK) +
    times(10, (i) => placed(0, 0, i * 36, 1, circle(0, -46, 6, YELLOW)));
  const leaf =
    path('M0 0C-50-60-40-150 0-220C40-150 50-60 0 0Z', GREEN, stroke(BLACK, 6)) + line('M0 0V-170', BLACK, 5);
  const heads = [
    [250, 290, 1.4],
    [580, 470, 1.2],
    [220, 680, 0.95],
    [590, 160, 0.6],
    [520, 800, 0.7],
  ];
  return portrait(
    background(WHITE),
    circle(430, 520, 340, YELLOW),
    ...heads.map(([x, y], i) => line(`M${x} ${y}Q${x + 40} 900 ${350 + i * 22} 1210`, BLACK, 11)),
    times(4, (i) => placed(350 + i * 30, 1190, [-55, -25, 30, 62][i], 1.3, leaf)),
    ...heads.map(([x, y, scale], i) => placed(x, y, i * 31, scale, bloom)),
  );
}

export function balloons(): Drawing {
  const gore = (width: number, fill: string) =>
    path(
      `M0-130C${width * 1.5}-130 ${width * 1.3} 30 ${width / 4} 120H${-width / 4}C${-width * 1.3} 30 ${-width * 1.5}-130 0-130Z`,
      fill,
      stroke(BLACK, 5),
    );
  const balloon = (outer: string, inner: string) =>
    gore(112, outer) +
    gore(72, inner) +
    gore(28, outer) +
    line('M-26 120L-16 160M26 120L16 160', BLACK, 4) +
    rect(-20, 158, 40, 30, BLACK, 'rx="6"');
  const hill = (top: number, phase: number, fill: string) =>
    path(`${through(60, (t) => [t * 1240 - 20, top + 46 * Math.sin(t * 6 + phase)])}V920H-20Z`, fill, stroke(BLACK, 6));
  const cloud = path('M-110 0A42 42 0 0 1-62-56A62 62 0 0 1 56-50A40 40 0 0 1 110 0Z', WHITE, stroke(BLACK, 6));
  return landscape(
    background(WHITE),
    placed(190, 190, 0, 1.1, cloud),
    placed(1020, 560, 0, 1, cloud),
    hill(720, 0, YELLOW),
    hill(790, 2.4, GREEN),
    hill(870, 4.4, BLACK),
    placed(590, 300, 0, 1.8, balloon(RED, YELLOW)),
    placed(250, 440, 0, 0.95, balloon(BLUE, WHITE)),
    placed(950, 240, 0, 1.05, balloon(YELLOW, BLACK)),
  );
}
