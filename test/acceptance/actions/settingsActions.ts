import { press, renderApp } from '../../renderApp';

export async function openSettings(options) {
  const services = await renderApp(options);
  await press('Settings');
  return services;
}

export async function deleteAllData() {
  await press('Delete all my data');
  await press('Delete everything');
}
