import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput, type HostInstance } from 'react-native';
import { advanceTime } from '../../../../test';
import { renderElement } from '../../../../test/render-element';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from '../overlays/Sheet';

const INPUT_TOP = 600;
const INPUT_HEIGHT = 48;
const VIEWPORT_HEIGHT = 300;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const focusedInput: Pick<HostInstance, 'measureLayout'> = {
  measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 358, INPUT_HEIGHT),
};

function renderForm({ hasOpenSheet }: { hasOpenSheet: boolean }) {
  return renderElement(
    <ScrollBody>
      <Text>Screen content</Text>
      <Sheet title="Sheet" visible={hasOpenSheet} onClose={jest.fn()}>
        <Text>Sheet content</Text>
      </Sheet>
    </ScrollBody>,
  );
}

/** Shrinks the ScrollBody around `text` with no `keyboardDidShow`, as during the iOS animation. */
async function shrinkViewport(text: string) {
  const layout = { height: VIEWPORT_HEIGHT };
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

beforeEach(() => {
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput as never);
});

test.each([
  { text: 'Screen content', hasOpenSheet: false },
  { text: 'Sheet content', hasOpenSheet: true },
])('$text scrolls the focused input above the keyboard', async ({ text, hasOpenSheet }) => {
  await renderForm({ hasOpenSheet });

  await shrinkViewport(text);

  const { y: offset } = scrollTo.mock.lastCall?.[0] as { y: number };
  expect(offset + VIEWPORT_HEIGHT).toBeGreaterThanOrEqual(INPUT_TOP + INPUT_HEIGHT);
});

test('a screen keeps its scroll offset while a sheet covers it', async () => {
  await renderForm({ hasOpenSheet: true });

  await shrinkViewport('Screen content');

  expect(scrollTo).not.toHaveBeenCalled();
});
