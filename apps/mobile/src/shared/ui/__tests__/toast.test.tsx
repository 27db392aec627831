import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button, Sheet, Text, TopOverlay, useSheet, useToast } from '..';
import { advanceTime, pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';
import { ToastView } from '../overlays/ToastView';

function ToastAndSheet() {
  const toast = useToast();
  const sheet = useSheet();
  return (
    <>
      <Button label="Save" onPress={() => toast.show('Saved')} />
      <Button label="Open" onPress={sheet.open} />
      <Sheet {...sheet.control} title="Details" />
    </>
  );
}

test("opening a sheet does not restart a toast's timeout", async () => {
  await renderElement(<ToastAndSheet />);
  await pressButton('Save');
  await pressButton('Open');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is offset by the height of a top overlay', async () => {
  await renderElement(
    <>
      <ToastAndSheet />
      <TopOverlay>
        <Text>New mention</Text>
      </TopOverlay>
    </>,
  );
  fireEvent(screen.getByText('New mention'), 'layout', { nativeEvent: { layout: { height: 80 } } });

  await pressButton('Save');

  expect(screen.UNSAFE_getByType(ToastView).findByType(View).children[0]).toHaveStyle({
    marginTop: 80,
  });
});
