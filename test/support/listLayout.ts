import { act, screen } from '@testing-library/react-native';

// Jest lays nothing out, and the List mounts rows by their layout. These steps report what a phone would.
const CELL_HEIGHT = 60;
const VIEWPORT = { width: 390, height: 640 };
/** Longer than FlatList's `updateCellsBatchingPeriod`. */
const BATCH_WAIT_MS = 60;

const reportedTops = new WeakMap<object, number>();

const getList = () => screen.getByTestId('list-scroll');

function buildLayoutEvent(y: number, height: number) {
  return { nativeEvent: { layout: { x: 0, y, width: VIEWPORT.width, height } } };
}

/** Stacks the mounted cells and the spacers that stand for the others. */
function measureContent() {
  const cells = [];
  let height = 0;
  for (const view of getList().children[0].children) {
    const isCell = view.props.onFocusCapture !== undefined;
    if (isCell) cells.push({ view, top: height });
    height += isCell ? CELL_HEIGHT : (view.props.style?.height ?? 0);
  }
  return { cells, height };
}

/** Reports each cell that is new or has moved, until the List mounts no more. */
export async function layOutList() {
  const { cells, height } = measureContent();
  const movedCells = cells.filter(({ view, top }) => reportedTops.get(view) !== top);
  await act(async () => {
    const { onLayout, onContentSizeChange } = getList().props;
    onLayout(buildLayoutEvent(0, VIEWPORT.height));
    onContentSizeChange(VIEWPORT.width, height);
    for (const { view, top } of movedCells) {
      reportedTops.set(view, top);
      view.props.onLayout(buildLayoutEvent(top, CELL_HEIGHT));
    }
    await new Promise((resolve) => setTimeout(resolve, BATCH_WAIT_MS));
  });
  if (measureContent().cells.some(({ view }) => !reportedTops.has(view))) await layOutList();
}

async function scrollListTo(offset: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: VIEWPORT.width, height: measureContent().height },
    layoutMeasurement: VIEWPORT,
  };
  await act(() => getList().props.onScroll({ nativeEvent, timeStamp: Date.now() }));
  await layOutList();
}

/** Scrolls a screen at a time, until the cell at `cellIndex` is at the top. Cell 0 is a header. */
export async function scrollListToCell(cellIndex: number) {
  const targetOffset = cellIndex * CELL_HEIGHT;
  await layOutList();
  for (let offset = VIEWPORT.height; offset < targetOffset; offset += VIEWPORT.height) {
    await scrollListTo(offset);
  }
  await scrollListTo(targetOffset);
}
