import { createCapturer } from './capture';
import { test } from './fixtures';
import { SCREENS } from './screens';

for (const screen of SCREENS.filter(({ login }) => login !== null)) {
  test(screen.name, async ({ app }) => {
    await app.launch(screen.login, screen.path);
    await createCapturer(app, screen, ['dark']).captureLoaded();
  });
}
