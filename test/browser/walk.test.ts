// A newcomer's first walk, with real clicks on the preview page and its control panel.
import {startServer} from '../../server/src/startServer';
import {createSampleDatabase} from '../server/sampleDatabase';
import {openPreview} from './openPreview';
import {startPreviewServer} from './startPreviewServer';

const WALK_TIMEOUT_MS = 240_000;

async function startGuidance(preview, placeName) {
  const page = await preview.context.newPage();
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', {name: 'Continue'}).click();
  await phone.getByRole('tab', {name: 'Search'}).click();
  await phone.locator('input').fill(placeName);
  await phone.getByRole('button', {name: placeName}).click();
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

/** Walks to `placeName` and returns the spoken log entries that match `pattern`. */
async function walkTo(preview, placeName, pattern) {
  const page = await startGuidance(preview, placeName);
  await page.getByRole('button', {name: 'Walk the route'}).click();
  await waitForLogEntry(page, 'You have arrived');
  const entries = await getLog(page)
    .locator('[data-kind="speech"]')
    .allInnerTexts();
  await page.close();
  return entries.filter(entry => pattern.test(entry));
}

describe('through the real server and PostgreSQL', () => {
  let database;
  let server;
  let previewServer;
  let preview;

  beforeAll(async () => {
    database = await createSampleDatabase();
    server = await startServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      allowSampleData: true,
    });
    previewServer = await startPreviewServer(server.url);
    preview = await openPreview(previewServer.url);
  });

  afterAll(async () => {
    await preview?.close();
    previewServer?.close();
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

  test('a walk calls the crosswalk at 30 m and 10 m, then the entrance', async () => {
    expect(
      await walkTo(preview, 'Gangnam Library', /Crosswalk|arrived/),
    ).toEqual([
      expect.stringContaining("Crosswalk at 12 o'clock, 30 meters."),
      expect.stringContaining("Crosswalk at 12 o'clock, 10 meters."),
      expect.stringContaining('You have arrived. Main entrance'),
    ]);
  });

  test('a walk calls the stairs at 30 m and 10 m', async () => {
    expect(await walkTo(preview, 'Sky Garden', /Stairs going up/)).toEqual([
      expect.stringMatching(/Stairs going up[^.]* 30 meters/),
      expect.stringMatching(/Stairs going up[^.]* 10 meters/),
    ]);
  });
});

describe('with the stand-in backend', () => {
  let preview;

  beforeAll(async () => {
    preview = await openPreview(process.env.STAND_IN_PREVIEW_URL);
  });

  afterAll(() => preview?.close());

  test('leaving the route in the background logs speech, a vibration and a notification', async () => {
    const page = await startGuidance(preview, 'Gangnam Library');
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
