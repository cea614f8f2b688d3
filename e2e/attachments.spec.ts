import { readFile } from 'node:fs/promises';
import { messagesOf } from '@friends/core/chat/views';
import { makeGroup } from '@friends/dev/harness/circle';
import { expectPicture, pick, portrait } from './mediaSteps';
import { button, chatPath, choose, expect, messages, shown, test } from './steps';

/** Half a second from Chromium's own test camera. */
async function film(page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 320, height: 240 } });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
    const pieces = [];
    recorder.addEventListener('dataavailable', ({ data }) => {
      pieces.push(data);
      if (new Blob(pieces).size > 4000) recorder.stop();
    });
    recorder.start(500);
    await new Promise((resolve) => recorder.addEventListener('stop', resolve));
    for (const track of stream.getTracks()) track.stop();
    return [...new Uint8Array(await new Blob(pieces).arrayBuffer())];
  });
  return { name: 'clip.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

test('a photo, a video, a file and a voice note reach a friend, who plays and saves them', async ({
  server,
  openAs,
}) => {
  const [bo, ana] = [await server.signIn('Bo'), await server.signIn('Ana')];
  const groupId = await makeGroup(bo, [ana]);
  const lastFiles = () => messagesOf(bo.view, { groupId, chatId: groupId }).at(-1).data.attachments;
  const anas = await openAs('Ana', chatPath(groupId), { permissions: ['camera', 'microphone'] });
  const bos = await openAs('Bo', chatPath(groupId));

  await button(anas, 'Add to the chat').click();
  await pick(button(anas, 'File'), [
    await portrait('hills.jpg'),
    await portrait('blurry.jpg'),
    await film(anas),
    { name: 'rota für alle.txt', mimeType: 'text/plain', buffer: Buffer.from('Bo: bins') },
  ]);
  await button(anas, 'Remove blurry.jpg').click();
  await anas.getByRole('checkbox', { name: 'Original quality' }).check();
  await button(anas, 'Send').click();
  await expect.poll(lastFiles).toMatchObject([
    { state: 'ready', type: 'photo', width: 1800, height: 2400 },
    { state: 'ready', type: 'video', width: 320, posterId: expect.any(String) },
    { state: 'ready', type: 'file' },
  ]);

  await expectPicture(button(bos, 'Video 2 of 2'), /\/thumb/);
  await button(bos, 'Photo 1 of 2').click();
  await choose(bos, 'Next');
  await expect.poll(() => bos.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await choose(bos, 'Close');
  const [saved] = await Promise.all([bos.waitForEvent('download'), button(bos, /^rota für alle/).click()]);
  expect([saved.suggestedFilename(), await readFile(await saved.path(), 'utf8')]).toEqual([
    'rota für alle.txt',
    'Bo: bins',
  ]);

  await button(bos, 'Record a voice note').click();
  await expect(shown(bos, /allow the microphone in your browser’s settings/)).toBeVisible();

  await anas
    .context()
    .route(/\/api\/uploads/, (route) => route.fulfill({ status: 413, json: { error: 'too_large' } }));
  await button(anas, 'Record a voice note').click();
  await expect(anas.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await button(anas, 'Send voice note').click();
  await button(anas, 'Send voice note again').click();
  await anas.context().unrouteAll();
  await expect(shown(messages(bos), /On its way/)).toBeVisible();
  await choose(anas, 'Try again');

  await button(bos, 'Play voice note').click();
  await button(bos, 'Speed 1×').click();
  await expect(button(bos, 'Speed 1.5×')).toBeVisible();
  // Only playing to the end takes the speed away without a word of failure.
  await expect(button(bos, 'Save voice note')).toBeVisible();
  await expect(shown(bos, /Can’t play/)).toBeHidden();
  expect(lastFiles()).toMatchObject([{ state: 'ready', type: 'voice', name: 'Voice note.m4a' }]);
});
