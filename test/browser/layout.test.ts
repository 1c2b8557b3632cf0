import {listScreenStates} from './ScreenState';
import {auditState} from './auditState';
import {openPreview} from './openPreview';
import {listCoveringVariants} from './variants';

let preview;
let page;

beforeAll(async () => {
  preview = await openPreview();
  page = await preview.openPhonePage();
});

afterAll(() => preview?.close());

test.each(
  listScreenStates().map(([name, state], index) => ({name, state, index})),
)('$name has no layout fault', async ({state, index}) => {
  expect(await auditState(page, state, listCoveringVariants(index))).toEqual(
    [],
  );
});
