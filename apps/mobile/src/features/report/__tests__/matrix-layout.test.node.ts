import fc from 'fast-check';
import { computeMatrixLayout, getFirstRenderedColumn } from '../services/matrix-layout';

test('every row renders the visible columns and one more on each side', () => {
  const inputs = fc.record({
    viewportWidth: fc.integer({ min: 280, max: 2000 }),
    scrollX: fc.nat(3000),
    rowIndex: fc.nat(5000),
  });
  fc.assert(
    fc.property(inputs, ({ viewportWidth, scrollX, rowIndex }) => {
      const layout = computeMatrixLayout({
        viewportWidth,
        columnCount: 40,
        fontScale: 1,
        isWide: false,
      });
      const { nameWidth, columnWidth, renderedColumnCount } = layout;
      const firstVisible = Math.floor(scrollX / columnWidth);
      const lastVisible = Math.floor((scrollX + viewportWidth - nameWidth) / columnWidth);

      const firstRendered = getFirstRenderedColumn(layout, scrollX, rowIndex);

      expect(firstRendered).toBeLessThanOrEqual(Math.max(0, firstVisible - 1));
      expect(firstRendered + renderedColumnCount - 1).toBeGreaterThan(lastVisible);
    }),
  );
});
