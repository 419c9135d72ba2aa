import { PALETTE } from '../../src/domain/colors';
import { createTag } from '../../src/store/actions/tagActions';
import { selectTagsById, selectTask } from '../../src/store/selectors/recordSelectors';

/** Creates a tag for each of `names`, and returns their ids in the same order. */
export function createTags(device, names) {
  return names.map((name) => device.dispatch(createTag({ name, color: PALETTE[0].value })));
}

export function listTaskTagNames(device, taskId) {
  const tagsById = device.select(selectTagsById);
  return device.select(selectTask, taskId).tagIds.flatMap((id) => tagsById.get(id)?.name ?? []);
}
