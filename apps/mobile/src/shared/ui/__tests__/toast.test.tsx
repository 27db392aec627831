import { screen } from '@testing-library/react-native';
import { Button, Sheet, useSheet, useToast } from '..';
import { advanceTime, pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';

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
