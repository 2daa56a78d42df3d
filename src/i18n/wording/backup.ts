export const backup = {
  last: 'Last backup',
  never: 'Never',
  why: 'Your records are only on this device, and are left out of iCloud and Google backups. A backup is one file with every job, photo and signature. Keep it somewhere else, and keep it private.',
  due: 'Time for a backup',
  dueDetail: 'Some finished jobs are over a week old and in no backup.',
  create: 'Create backup',
  creating: 'Creating the backup',
  keepOpen: 'Keep the app open until this is done.',
  failed: 'No backup was made',
  lostTitle_one: '1 picture is missing',
  lostTitle_other: '{{count}} pictures are missing',
  lostMessage:
    'Some photo, signature or logo files are no longer on this device. The backup marks them as lost, and holds everything else.',
  notShared: 'The backup was not saved',
  notSharedMessage:
    'It only counts once it is somewhere else, such as a drive or an email to yourself.',
  deleteAll: 'Delete all data',
  deleteHint: 'Start again with an empty app.',
  deleteTitle: 'Delete everything?',
  deleteMessage:
    'Every customer, job, photo and signature is deleted from this device, and your business details too. Only a backup can bring them back.',
  deleting: 'Deleting',
};

export const restore = {
  action: 'Restore',
  hint: 'Replace everything here with a backup file.',
  checking: 'Checking the backup',
  confirmTitle: 'Restore this backup?',
  made: 'Made on {{date}}. It will replace all the data on this device.',
  inBackup: 'In backup',
  hereNow: 'Here now',
  comparison: '{{what}}: {{incoming}} in the backup, {{current}} here now',
  counts: {
    jobs: 'Jobs',
    customers: 'Customers',
    vehicles: 'Vehicles',
    photos: 'Photos',
    payments: 'Payments',
  },
  newerJobs_one: 'This device has 1 newer job that is not in the backup. It will be lost.',
  newerJobs_other:
    'This device has {{count}} newer jobs that are not in the backup. They will be lost.',
  replace: 'Replace all data',
  replacing: 'Restoring',
  done: 'Backup restored',
  doneMessage: 'This device now holds everything that was in the backup.',
  failed: 'Not restored. Your data is unchanged.',
};
