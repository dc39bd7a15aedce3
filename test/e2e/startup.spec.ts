import { getItems, tapButton } from './screenHelpers';
import { createStudent, expect, test } from './support';

const NAVIGATORS_URL = /\/AppNavigation-\w+\.js/;

test('a class that is tapped before the navigators load opens once they have', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ student: await createStudent() });
  await expect(getItems(page, 'class')).toHaveCount(3);
  const heldRoutes = [];
  await page.route(NAVIGATORS_URL, (route) => void heldRoutes.push(route));
  // A script that is still loading would hold back the default `load` event.
  await page.reload({ waitUntil: 'commit' });

  await tapButton(page, /Linear Algebra/);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();

  await expect(page.getByRole('heading', { name: 'Linear Algebra' })).toBeVisible();
});

test('navigators that fail to load can be tried again', async ({ openDevice }) => {
  const { page, launch, allowConsoleError } = await openDevice();
  await page.getByText('Continue with Google').waitFor();
  allowConsoleError(NAVIGATORS_URL);
  await page.route(NAVIGATORS_URL, (route) => route.abort(), { times: 1 });
  await launch();

  await tapButton(page, 'Try again');

  await expect(page.getByText('Continue with Google')).toBeVisible();
});
