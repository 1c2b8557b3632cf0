import {PHONE_SIZES} from '../../dev/preview/phoneSizes';
import {openPreview} from './openPreview';

let preview;
let page;

beforeAll(async () => {
  preview = await openPreview(process.env.STAND_IN_PREVIEW_URL);
  page = await preview.openPhonePage();
  await page.setViewportSize(PHONE_SIZES['390x844']);
});

afterAll(() => preview?.close());

/** Replaces the app by `markup`, in white on black, and returns the kinds of the findings. */
async function auditMarkup(markup) {
  const findings = await page.evaluate(html => {
    document.body.innerHTML = `<div style="padding: 60px 16px; color: #fff; font: 20px Pretendard-Medium">${html}</div>`;
    return window.auditLayout();
  }, markup);
  return findings.map(({kind}) => kind);
}

const CONTROL_STYLE = 'width: 56px; height: 56px';

// prettier-ignore
test.each([
  ['clipped_text', 'a box that cuts off a line', '<div style="height: 30px; overflow: hidden">One<br>Two</div>'],
  ['clipped_text', 'an ellipsis', '<div style="width: 60px; overflow: hidden; text-overflow: ellipsis">Convenience</div>'],
  ['clipped_text', 'a label wider than its control', `<div role="button" style="${CONTROL_STYLE}">Convenience</div>`],
  ['clipped_text', 'a scroller lower than a line', '<div style="height: 8px; overflow-y: auto">Toilet</div>'],
  ['clipped_text', 'text under the status bar', '<div style="margin-top: -40px">Toilet</div>'],
  ['clipped_text', 'a cut-off placeholder', `Name <input aria-label="Name" placeholder="Type the name of a place" style="${CONTROL_STYLE}; background: #000">`],
  ['sideways_overflow', 'text beyond the screen', '<div style="margin-left: 340px">Convenience</div>'],
  ['overlapping_text', 'two texts', '<div>Toilet</div><div style="margin-top: -20px">Subway</div>'],
  ['overlapping_text', 'text and an icon', '<div>Toilet</div><svg width="24" height="24" style="margin-top: -20px"></svg>'],
  ['split_word', 'a word in a narrow column', '<div style="width: 70px; overflow-wrap: break-word">Convenience</div>'],
  ['low_contrast', 'a ratio of 6.9:1', '<div style="background: #fff; color: #5a5a5a">Toilet</div>'],
  ['low_contrast', 'a translucent ancestor', '<div style="opacity: 0.5"><div>Toilet</div></div>'],
  ['small_control', 'a height of 55 px', '<div role="button" style="height: 55px">Toilet</div>'],
  ['unnamed_control', 'a control without a label', `Toilet <div role="button" style="${CONTROL_STYLE}"></div>`],
])('reports %s for %s', async (kind, _description, markup) => {
  expect(await auditMarkup(markup)).toContain(kind);
});

// prettier-ignore
test.each([
  ['a ratio of 7.0:1', '<div style="background: #fff; color: #595959">Toilet</div>'],
  ['a labeled 56 px control', `Toilet <div role="button" aria-label="Back" style="${CONTROL_STYLE}"></div>`],
  ['text that scrolls under a fixed bar', '<div style="height: 40px; overflow-y: auto">One<br>Two<br>Three</div><div>Start</div>'],
  ['a hidden action under an opaque row', '<div aria-hidden="true">Delete</div><div style="margin-top: -20px; background: #000">Toilet</div>'],
  ['text behind an open sheet', '<div style="color: #111">Toilet</div><div aria-modal="true">Rename</div>'],
])('reports nothing for %s', async (_description, markup) => {
  expect(await auditMarkup(markup)).toEqual([]);
});
