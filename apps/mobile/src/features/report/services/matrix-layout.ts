/** Columns rendered beyond each edge of the viewport, so that a swipe reveals no blank. */
const OVERSCAN_COLUMN_COUNT = 2;
/** The number of consecutive rows that each change their columns at a different offset. */
const STAGGERED_ROW_COUNT = 8;
/** The pinned column takes at most this share of the table's width. */
const MAX_NAME_SHARE = 0.42;
const BASE_SIZES = { name: 220, status: 136, column: 140, header: 46 };

export interface MatrixLayout {
  nameWidth: number;
  /** 0 on a phone, where the status is under the name. */
  statusWidth: number;
  columnWidth: number;
  headerHeight: number;
  /** The width of the whole table, which can exceed the viewport. */
  totalWidth: number;
  renderedColumnCount: number;
}

interface LayoutInput {
  viewportWidth: number;
  columnCount: number;
  fontScale: number;
  isWide: boolean;
}

export function computeMatrixLayout(input: LayoutInput): MatrixLayout {
  const { viewportWidth, columnCount, fontScale, isWide } = input;
  const nameWidth = Math.round(
    Math.min(BASE_SIZES.name * fontScale, viewportWidth * MAX_NAME_SHARE),
  );
  const statusWidth = isWide ? BASE_SIZES.status * fontScale : 0;
  const scrollingWidth = viewportWidth - nameWidth - statusWidth;
  const columnWidth = Math.floor(
    Math.max(BASE_SIZES.column * fontScale, scrollingWidth / Math.max(columnCount, 1)),
  );
  return {
    nameWidth,
    statusWidth,
    columnWidth,
    headerHeight: BASE_SIZES.header * fontScale,
    totalWidth: Math.max(viewportWidth, nameWidth + statusWidth + columnWidth * columnCount),
    renderedColumnCount: Math.ceil(scrollingWidth / columnWidth) + 1 + 2 * OVERSCAN_COLUMN_COUNT,
  };
}

/** Rows are staggered within the overscan, so that a new column renders over several frames. */
export function getFirstRenderedColumn(
  { columnWidth }: MatrixLayout,
  scrollX: number,
  rowIndex: number,
): number {
  const stagger = (rowIndex % STAGGERED_ROW_COUNT) / STAGGERED_ROW_COUNT - 0.5;
  return Math.max(0, Math.floor(scrollX / columnWidth + stagger) - OVERSCAN_COLUMN_COUNT);
}
