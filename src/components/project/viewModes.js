import { ListTreeIcon, WorkflowIcon } from '../../ui/icons';

export const VIEW_MODES = {
  flowchart: { label: 'Flowchart view', icon: WorkflowIcon },
  list: { label: 'List view', icon: ListTreeIcon },
};
