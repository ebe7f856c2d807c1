/** Jest has no layout engine, so the board is given this one. */
export const ROW_HEIGHT = 50;
const [WIDTH, HEIGHT, HEADER, GUTTER] = [180, 350, 50, 20];
const CORNERS = { do: [0, 0], schedule: [1, 0], delegate: [0, 1], eliminate: [1, 1], plan: [0, 0] };

export const LIST_SIZE = { x: 0, y: 0, width: WIDTH, height: HEIGHT - HEADER };

/** The frame of the view with the test id "zone-Q" or "list-Q". */
export function frameOf(testID) {
  const [kind, name] = testID.split('-');
  const [column, line] = CORNERS[name];
  const top = kind === 'list' ? HEADER : 0;
  return {
    x: column * (WIDTH + GUTTER),
    y: line * (HEIGHT + GUTTER) + top,
    width: WIDTH,
    height: HEIGHT - top,
  };
}

/** A point in a list, `rows` card heights from its top. */
export function pointIn(list, rows) {
  const { x, y } = frameOf(`list-${list}`);
  return { x: x + WIDTH / 2, y: y + rows * ROW_HEIGHT };
}
