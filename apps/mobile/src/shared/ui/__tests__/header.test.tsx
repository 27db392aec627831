import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';
import { Header } from '../layout/Header';

const TITLE = 'Northern Scaffolding and Access Services';
const LINE_HEIGHT = 32;

async function renderTitle(lineCount: number, fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderElement(<Header title={TITLE} />);
  const layout = { height: lineCount * LINE_HEIGHT * fontScale };
  fireEvent(screen.getByText(TITLE), 'layout', { nativeEvent: { layout } });
}

test('a truncated title opens in full', async () => {
  await renderTitle(3);
  await pressButton('Show the full name');
  expect(screen.getAllByText(TITLE).map(({ props }) => props.numberOfLines)).toEqual([
    2,
    undefined,
  ]);
});

test.each([1, 1.5])('a title that fits at font scale %d has no button', async (fontScale) => {
  await renderTitle(2, fontScale);
  expect(screen.queryByRole('button')).toBeNull();
});
