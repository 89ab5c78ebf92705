export const today = {
  returnToToday: 'Back to today',
  // Follows the number of customers done, which is drawn larger.
  progress_one: 'of {{count}} customer done',
  progress_other: 'of {{count}} customers done',
  litresNeeded: 'This round needs {{litres}}',
  litresRemaining: '{{litres}} to give',
  litresDelivered: '{{litres}} delivered',
  queue: 'Queue',
  onRoute: 'On this route',
  changeOrder: 'Change order',
  unsaved: 'Not saved',
  unsavedCount_one: '{{count}} typed entry is not saved',
  unsavedCount_other: '{{count}} typed entries are not saved',
  status: {
    pending: 'Not entered yet',
    skipped: 'No milk',
    away: 'Away until {{date}}',
    notScheduled: 'Not a milk day',
  },
  noCustomers: {
    title: 'Add your first customer',
    message: 'Someone you sell milk to, or buy milk from. A name is enough to start.',
  },
  emptyRoute: {
    title: 'No one on this route',
    message: 'Add a customer here, or choose another route or shift.',
  },
};
