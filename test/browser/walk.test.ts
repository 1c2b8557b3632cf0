// A newcomer's first walk, with real clicks on the preview page and its control panel.
import {startServer} from '../../server/src/startServer';
import {createSampleDatabase} from '../server/sampleDatabase';
import {openPreview} from './openPreview';

const WALK_TIMEOUT_MS = 45_000;

async function startGuidanceToLibrary(preview) {
  const page = await preview.context.newPage();
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', {name: 'Continue'}).click();
  await phone.getByRole('tab', {name: 'Search'}).click();
  await phone.locator('input').fill('Gangnam Library');
  await phone.getByRole('button', {name: /^Gangnam Library/}).click();
  await phone.getByRole('button', {name: 'Go here'}).click();
  await phone.getByRole('button', {name: 'Start', exact: true}).click();
  await page.getByRole('button', {name: '20×'}).click();
  return page;
}

function getLog(page) {
  return page.getByRole('region', {name: 'Log'});
}

async function waitForLogEntry(page, text) {
  await getLog(page)
    .getByText(text)
    .first()
    .waitFor({timeout: WALK_TIMEOUT_MS});
}

describe('through the real server and PostgreSQL', () => {
  let database;
  let server;
  let preview;

  beforeAll(async () => {
    database = await createSampleDatabase();
    server = await startServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      allowSampleData: true,
    });
    preview = await openPreview({serverUrl: server.url});
  });

  afterAll(async () => {
    await preview?.close();
    await server?.close();
    await database?.drop();
  });

  test('the page labels the data as the sample', async () => {
    const page = await preview.context.newPage();
    await page.goto('/');
    expect(
      await page
        .getByRole('status')
        .filter({hasNotText: 'Connecting'})
        .innerText(),
    ).toBe('Invented sample map · real server');
    await page.close();
  });

  test('a walk calls the crosswalk at 30 m and 10 m, then the arrival', async () => {
    const page = await startGuidanceToLibrary(preview);
    await page.getByRole('button', {name: 'Walk the route'}).click();
    await waitForLogEntry(page, 'You have arrived');

    const spokenTexts = await getLog(page)
      .locator('[data-kind="speech"]')
      .allInnerTexts();
    expect(spokenTexts.filter(text => /Crosswalk|arrived/.test(text))).toEqual([
      expect.stringContaining("Crosswalk at 12 o'clock, 30 meters."),
      expect.stringMatching(/Crosswalk .*10 meters/),
      expect.stringContaining('You have arrived. Main entrance'),
    ]);
  });
});

describe('with the stand-in backend', () => {
  let preview;

  beforeAll(async () => {
    preview = await openPreview();
  });

  afterAll(() => preview?.close());

  test('leaving the route in the background logs speech, a vibration and a notification', async () => {
    const page = await startGuidanceToLibrary(preview);
    await waitForLogEntry(page, 'Guidance started');
    await page.getByRole('button', {name: 'Background'}).click();
    await page.getByRole('button', {name: 'Leave the route'}).click();
    await waitForLogEntry(page, 'Off route.');

    const entries = await getLog(page).getByRole('listitem').allTextContents();
    expect(entries).toEqual(
      expect.arrayContaining([
        expect.stringContaining('SpokenOff route.'),
        expect.stringContaining('Vibratedoff_route'),
        expect.stringContaining('NotifiedOff route'),
      ]),
    );
  });
});
