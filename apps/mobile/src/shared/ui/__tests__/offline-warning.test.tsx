import { act, screen } from '@testing-library/react-native';
import { Button, useConfirm, usePrompt } from '..';
import { pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';

const WARNING = 'Offline – this needs a connection';
const LABELS = { title: 'Edit trade', label: 'Name', confirmLabel: 'Save' };

function SheetButtons({ needsConnection }: { needsConnection: boolean }) {
  const confirm = useConfirm();
  const prompt = usePrompt();
  return (
    <>
      <Button label="confirmation" onPress={() => confirm({ ...LABELS, needsConnection })} />
      <Button
        label="form"
        onPress={() => prompt({ ...LABELS, worksOffline: !needsConnection, onSubmit: jest.fn() })}
      />
    </>
  );
}

describe.each(['confirmation', 'form'])('a %s sheet', (buttonLabel) => {
  async function openSheet(options: { needsConnection: boolean; isOnline: boolean }) {
    const device = await renderElement(<SheetButtons needsConnection={options.needsConnection} />);
    await act(async () => device.setOnline(options.isOnline));
    await pressButton(buttonLabel);
    await screen.findByRole('button', { name: 'Save' });
  }

  test('warns offline if its action needs a connection', async () => {
    await openSheet({ needsConnection: true, isOnline: false });
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('does not warn online', async () => {
    await openSheet({ needsConnection: true, isOnline: true });
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('does not warn if its action works offline', async () => {
    await openSheet({ needsConnection: false, isOnline: false });
    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
