export const backup = {
  create: {
    title: 'Back up',
    text: 'One file with all your ledgers, entries, budgets, goals and photos. No account needed.',
    action: 'Create backup',
    progress: 'Creating the backup',
    done: "The backup file is ready. Keep it off this device, somewhere private: it isn't encrypted.",
    missingPhotos_one: "{{count, number}} photo is only in your account, not on this device, so it isn't included.",
    missingPhotos_other:
      "{{count, number}} photos are only in your account, not on this device, so they aren't included.",
  },
  pick: {
    title: 'Restore',
    text: "Bring a backup onto this device. You'll see what it holds before anything changes.",
    action: 'Choose a backup file',
    progress: 'Checking the file',
  },
  preview: {
    title: 'In this backup',
    createdAt: 'Created',
    entries_one: '{{count, number}} entry',
    entries_other: '{{count, number}} entries',
    goals_one: '{{count, number}} goal',
    goals_other: '{{count, number}} goals',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
    mergeRule:
      "The backup is merged with what's on this device. Where both have the same item, the newer version stays.",
    recover: 'Bring back deleted items',
    deletedSince_one: '{{count, number}} item was deleted after this backup.',
    deletedSince_other: '{{count, number}} items were deleted after this backup.',
  },
  restore: {
    action: 'Restore backup',
    progress: 'Restoring',
    done: 'The backup was restored.',
  },
  errors: {
    notBackup: "This file isn't a Dreamward backup.",
    newerVersion: 'This backup is from a newer version of Dreamward. Update the app, then try again.',
    truncated: 'This backup is incomplete. Copy or download it again.',
    damaged: 'This backup is damaged. Try another copy of it.',
    storage: "That didn't work. Check that the device has free storage, then try again.",
    unchanged: 'Nothing on this device was changed.',
  },
};
