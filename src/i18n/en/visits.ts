export const visits = {
  search: 'Name or plate',
  new: 'New visit',
  edit: 'Edit visit',
  detailTitle: 'Visit',
  invited: 'Invited',
  overstay: '{{duration}} over',
  document: 'ID {{document}}',
  erasedName: 'Name erased',
  state: {expected: 'Expected', inside: 'Inside', left: 'Left', cancelled: 'Cancelled'},
  kind: {walkin: 'Walk-in', invitation: 'Invitation'},
  filters: {
    all: 'All',
    expected: 'Expected',
    inside: 'Inside',
    left: 'Left',
  },
  sections: {inside: 'Inside', today: 'Today', upcoming: 'Upcoming', earlier: 'Earlier'},
  entry: {
    action: 'Mark entry',
    actionFor: 'Mark entry for {{name}}',
    question: 'Is this visitor going in to unit {{unit}} now?',
    done: '{{name}} is inside',
  },
  exit: {
    action: 'Mark exit',
    actionFor: 'Mark exit for {{name}}',
    question: 'Is this visitor of unit {{unit}} leaving now?',
    done: '{{name}} has left',
  },
  delete: {
    action: 'Delete visit',
    title: 'Delete this visit?',
    message: '{{name}} will no longer be expected, and any parking space is released.',
    confirm: 'Delete',
    done: 'Visit deleted',
  },
  preApproved: 'Pre-approved',
  registerAgain: 'Register again',
  extend: {
    action: 'Extend',
    title: 'Extend visit',
    question: 'How long is the visitor staying?',
    until: 'Until {{time}}',
    done: 'Extended until {{time}}',
    doneWithNewSpace: 'Extended until {{time}}. The car must move to space {{label}}.',
    limitReached:
      'A visit can last 24 hours at most. Mark the exit and register the visitor again.',
  },
  timeline: {
    registered: 'Registered',
    byResident: 'By the resident',
    entered: 'Entered',
    left: 'Left',
  },
  empty: {
    none: {title: 'No visits today', message: 'Visitors and residents’ invitations appear here.'},
    noMatch: {title: 'No visit matches', message: 'Try another name, plate or filter.'},
    action: 'Register a visitor',
  },
};

export const visitForm = {
  name: 'Name',
  document: 'ID document (optional)',
  reason: 'Reason (optional)',
  from: 'From',
  until: 'Until',
  needsParking: 'Needs parking',
  plate: 'Licence plate',
  saveAndEnter: 'Save and mark entry',
  preApproved: 'Pre-approved for this unit at this time.',
  errors: {
    name: 'Enter the visitor’s name.',
    plate: 'Enter {{min}} to {{max}} letters and digits.',
    endBeforeStart: 'The end must be after the start.',
    tooLong: 'A visit can last 24 hours at most.',
  },
};

export const parking = {
  title: 'Parking',
  space: 'Space {{label}}',
  assigned: 'Space {{label}} assigned',
  retry: 'Retry parking',
  saveWithout: 'Save without parking',
  stillOccupied: '{{plate}} is still in this space',
  status: {
    upcoming: 'Upcoming',
    active: 'Active',
    expired: 'Expired',
    released: 'Released',
    no_space: 'No free space',
    time_mismatch: 'Times do not fit',
    unconfirmed: 'Unconfirmed',
  },
  conflict: {
    no_space: {
      title: 'No free space',
      message:
        'All visitor spaces are booked between {{start}} and {{end}}. You can save the visit now and retry parking later.',
    },
    time_mismatch: {
      title: 'Times do not fit',
      message:
        'The visit’s end time ({{end}}) has already passed, so no space can be booked. Change the times, or save the visit without a space.',
    },
    unconfirmed: {
      title: 'Could not confirm parking',
      message:
        'The server did not confirm a space. You can save the visit now and retry parking when the connection is back.',
    },
  },
};

export const denyList = {
  title: 'On the deny list',
  message:
    'This visitor should not be let in. If you allow it anyway, an incident is raised with your note.',
  note: 'Why are you letting them in?',
  noteRequired: 'Write the reason.',
  refuse: 'Do not let in',
  override: 'Allow and report',
};
