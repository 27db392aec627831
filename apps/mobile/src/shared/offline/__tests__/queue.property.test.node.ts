import fc from 'fast-check';
import { createMemoryDevice } from '../../../../test/device/memory-device';
import { buildPickedFile } from '../../../../test/factories';
import { NoteServer, openStoredQueue } from '../../../../test/notes';
import { createSession } from '../../session/session';

const stepArbitrary = fc.constantFrom(
  'write',
  'writeWithFile',
  'goOffline',
  'dropResponses',
  'stallRequests',
  'throttleRequests',
  'removeFaults',
  'restart',
  'advanceTime',
);

test('any sequence of faults and restarts delivers each write once, in order', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      const server = new NoteServer();
      const device = createMemoryDevice(server);
      await createSession(device).actions.signIn(server.createSession());
      let queue = await openStoredQueue(device);
      const expectedTexts: string[] = [];
      const faultRemovers: (() => void)[] = [];

      function addNote(fileKey?: string) {
        expectedTexts.push(queue.addNote(String(expectedTexts.length), { fileKey }).input.text);
      }
      const actions = {
        write: () => addNote(),
        writeWithFile: async () =>
          addNote((await queue.enqueueAttachment(buildPickedFile())).fileKey),
        goOffline: () => device.setOnline(false),
        dropResponses: () => faultRemovers.push(server.dropResponses('POST /*path')),
        stallRequests: () => faultRemovers.push(server.stallRequests('POST /*path')),
        throttleRequests: () => faultRemovers.push(server.failRequests('POST /*path', 429)),
        advanceTime: () => jest.advanceTimersByTimeAsync(60_000),
        removeFaults() {
          device.setOnline(true);
          faultRemovers.splice(0).forEach((removeFault) => removeFault());
        },
        async restart() {
          queue.stop();
          queue = await openStoredQueue(device);
        },
      };

      for (const step of [...steps, 'removeFaults', 'advanceTime'] as const) {
        await actions[step]();
        await jest.advanceTimersByTimeAsync(0);
      }
      queue.stop();

      expect(server.getNoteTexts()).toEqual(expectedTexts);
      expect(server.files).toHaveLength(steps.filter((step) => step === 'writeWithFile').length);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
