import {listScreenStates} from './ScreenState';
import {auditState} from './auditState';
import {openPreview} from './openPreview';
import {listCoveringVariants} from './variants';

const cases = listScreenStates().map(([name, state], index) => ({
  name,
  state,
  variants: listCoveringVariants(index),
}));

let preview;
const idlePages = [];

beforeAll(async () => {
  preview = await openPreview(process.env.STAND_IN_PREVIEW_URL);
});

afterAll(() => preview?.close());

test.concurrent.each(cases)(
  '$name has no layout fault',
  async ({state, variants}) => {
    const page = idlePages.pop() ?? (await preview.openPhonePage());
    const faults = await auditState(page, state, variants);
    idlePages.push(page);
    expect(faults).toEqual([]);
  },
);
