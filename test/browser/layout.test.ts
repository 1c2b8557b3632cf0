import {listScreenStates} from './ScreenState';
import {auditState} from './auditState';
import {openPreview} from './openPreview';
import {listCoveringVariants} from './variants';

let preview;

beforeAll(async () => {
  preview = await openPreview();
});

afterAll(() => preview?.close());

test.each(
  listScreenStates().map(([name, state], index) => ({name, state, index})),
)('$name has no layout fault', async ({state, index}) => {
  expect(
    await auditState(preview.context, state, listCoveringVariants(index)),
  ).toEqual([]);
});
