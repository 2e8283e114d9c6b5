import { quarterTurns } from './patterns';
import { desertRoad, koiPond } from './scenes';
import { BLACK, circle, line, path, placed, rect, RED, stroke, WHITE, YELLOW, type Drawing } from './svg';

const SHELL = '#2B2B2B';
const square = (side: number, ...parts: string[]): Drawing => ({ width: side, height: side, body: parts.join('') });
const onShelf = (...parts: string[]): Drawing => square(800, rect(0, 0, 800, 800, '#E9E7E2'), ...parts);

function screen({ width, height, body }: Drawing, x: number, y: number, scale: number): string {
  return `<clipPath id="screen">${rect(0, 0, width, height, WHITE)}</clipPath>${placed(x, y, 0, scale, `<g clip-path="url(#screen)">${body}</g>`)}`;
}

export const productPictures: Record<string, Drawing> = {
  case: onShelf(
    rect(240, 70, 320, 660, SHELL, 'rx="54"'),
    rect(266, 96, 140, 140, '#484848', 'rx="34"'),
    circle(304, 134, 25, BLACK),
    circle(304, 198, 25, BLACK),
    circle(366, 166, 25, BLACK),
    screen(koiPond(), 268, 280, 0.33),
  ),
  sign: onShelf(rect(100, 170, 600, 470, WHITE, 'rx="30"'), screen(desertRoad(), 136, 206, 0.44)),
  badge: onShelf(
    line('M290-20L400 170L510-20', RED, 34),
    rect(250, 170, 300, 520, WHITE, 'rx="28"'),
    rect(360, 194, 80, 16, SHELL, 'rx="8"'),
    screen(quarterTurns(), 276, 260, 0.31),
  ),
  stand: onShelf(
    path('M150 520L230 380H650L570 520Z', '#D9A566'),
    path('M150 520H570V590H150Z', '#B9834A'),
    path('M570 520L650 380V450L570 590Z', '#96673A'),
    line('M230 450H570', SHELL, 16),
  ),
};

/** A case with a sun over a peak, inside the safe zone of an adaptive icon. */
const mark = placed(
  512,
  512,
  0,
  1,
  rect(-165, -250, 330, 500, WHITE, `rx="62" ${stroke('#171717', 22)}`),
  circle(-92, -178, 26, '#171717'),
  circle(34, -28, 84, RED),
  path('M20 190L74 70L128 190Z', YELLOW, stroke(YELLOW, 14)),
  path('M-126 190L-36 10L54 190Z', '#171717', stroke('#171717', 14)),
);

export const appPictures: Record<string, Drawing> = {
  mark: square(1024, mark),
  icon: square(1024, rect(0, 0, 1024, 1024, '#171717'), placed(-230, -230, 0, 1.45, mark)),
};
