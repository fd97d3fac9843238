import {pressControl, renderApp} from './renderApp';

export const PICKER_QUESTION = 'Whose diary is it today?';

export async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl('Settings');
  return app;
}
