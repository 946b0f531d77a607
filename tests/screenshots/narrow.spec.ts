import { createCapturer } from './capture';
import { test } from './fixtures';
import { SCREENS } from './screens';

for (const screen of SCREENS) {
  test(screen.name, async ({ app }) => {
    const { captureLoaded, captureFieldErrors } = createCapturer(app, screen, ['dark']);
    await app.launch(screen.login, screen.path);
    await captureLoaded();
    await captureFieldErrors();
  });
}
