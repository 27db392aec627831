import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';
import { Button } from '../basics/Button';
import { VirtualList } from '../lists/VirtualList';

function ShrinkingList() {
  const [names, setNames] = useState(['Apex', 'Delta']);
  return (
    <>
      <Button label="Remove the last row" onPress={() => setNames(['Apex'])} />
      <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
    </>
  );
}

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout && element.parent) element = element.parent;
  return element.props.onLayout;
}

test('a layout event that arrives after its row was removed is ignored', async () => {
  await renderElement(<ShrinkingList />);
  const handleLayout = getCellLayoutHandler('Delta');
  await pressButton('Remove the last row');
  const layout = { x: 0, y: 100, width: 390, height: 100 };
  expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
});
