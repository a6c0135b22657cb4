import type { progress as japanese } from '../ja/progress';

export const progress: typeof japanese = {
  title: 'Progress',
  process: 'Process',
  overall: 'Total',
  notApplicable: 'Not applicable',
  common: 'Common',
  statuses: { not_started: 'Not started', in_progress: 'In progress', done: 'Done', on_hold: 'On hold' },
  status: 'Status',
  percent: 'Percent complete',
  note: 'Note',
  assignee: 'Assigned to',
  unassigned: 'Nobody',
  lastChange: 'Last changed by {{name}}, {{time}}',
  readOnly: 'This section is read-only for you. Changing it needs the editor role.',
  empty: {
    title: 'No processes yet',
    manager: 'Add the processes that all sections share, and those of single sections.',
    member: 'The matrix appears here once a manager adds processes.',
  },
  processes: {
    title: 'Edit processes',
    commonTitle: 'Common to all sections',
    sectionTitle: '{{name}} only',
    add: 'Add process',
    name: 'Process name',
    deleteTitle: 'Delete the process “{{name}}”?',
    deleteMessage: 'Its progress and notes are deleted too.',
    managerOnly: 'Only managers and admins can edit processes',
  },
};
