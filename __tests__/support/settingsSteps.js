import {press, renderApp} from './renderApp';

export const PICKER_QUESTION = 'Whose diary is it today?';

export async function openSettings(options) {
  const app = await renderApp(options);
  await press('More', 'tab');
  await press('Settings');
  return app;
}
