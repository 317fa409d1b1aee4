export const account = {
  title: 'Account',
  signedIn: 'Signed in',
  unavailable: {
    title: "Sync isn't available in this version",
    detail: 'Your data stays on this device. Use a backup to move it to another.',
  },
  signedOut: {
    caption: 'Sign in to sync your devices',
    heading: 'Never lose an entry',
    description: 'An account is free and optional. Dreamward also works without one.',
    devices: {
      label: 'The same on every device',
      caption: 'Ledgers, goals, budgets and photos',
    },
    recovery: {
      label: 'Safe if you lose your phone',
      caption: 'Sign in on a new one and carry on',
    },
    offline: {
      label: 'Still works offline',
      caption: 'Changes sync when you reconnect',
    },
    expired: 'You were signed out. Your data is still on this device.',
    owner: 'The data on this device belongs to {{email}}. Sign in with that address to sync it.',
  },
  sync: {
    title: 'Sync',
    syncNow: 'Sync now',
    lastSync: 'Last sync',
    lastSyncTime: '{{day}}, {{time}}',
    never: 'Not yet',
    pendingChanges: 'Pending changes',
    none: 'None',
    pendingCount_one: '{{count, number}} change is only on this device',
    pendingCount_other: '{{count, number}} changes are only on this device',
    received: 'Items received: {{total, number}}',
  },
  status: {
    synced: 'Synced',
    syncing: 'Syncing…',
    pending: 'Waiting to sync',
    offline: 'Offline',
    failed: "Couldn't sync",
    rejected: "Some changes weren't accepted",
  },
  statusDetail: {
    synced: 'Everything is saved to your account.',
    syncing: 'You can keep using the app.',
    pending: 'Your changes are saved on this device.',
    offline: "Sync continues when you're back online.",
    failed: "Nothing is lost, and we'll keep trying.",
    rejected: 'They stay on this device. Everything else is synced.',
  },
  rejections: {
    title: 'Not accepted by the server',
    untitled: 'Unnamed item',
  },
  firstSync: {
    heading: 'Getting your data',
    description: 'Your ledgers and goals are on their way to this device.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays on this device. It stops syncing until you sign in to this account again.',
    pendingDetail: "Your other devices won't have your latest changes until then.",
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "All your records and photos are removed from the server, and every device is signed out. This can't be undone.",
    field: 'Type {{word}} to confirm',
    confirm: 'Delete permanently',
    failed: "The deletion couldn't be confirmed. Check your connection and try again.",
    signedOut: 'You were signed out. Sign in again to delete your account.',
  },
  erase: {
    title: 'Your account is deleted',
    message:
      "Your ledgers are still on this device. You can keep using them without an account, or erase them too. Erasing can't be undone.",
    confirm: 'Erase data on this device',
    keep: 'Keep my data',
  },
  earlierData: {
    title: 'Earlier data found',
    message:
      'This device has ledgers from an earlier account with the address {{email}}. Adding them uploads them to this account.',
    add: 'Add to this account',
    later: 'Ask me later',
    erase: 'Erase earlier data',
    eraseMessage: "This may be the only copy of those ledgers. Erasing can't be undone.",
  },
  defaultLedger: {
    title: 'Choose your default ledger',
    message:
      "These ledgers can't be combined, so each is kept. Without VIP, you can edit the default ledger and view or export the others.",
  },
};
