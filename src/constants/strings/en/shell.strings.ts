export const shell = {
  appName: 'Dreamward',
  tabs: {
    home: 'Home',
    reports: 'Reports',
    budgets: 'Budgets',
    settings: 'Settings',
  },
  notFound: {
    title: 'Not found',
    message: "This page doesn't exist, or it was deleted.",
    action: 'Go to Home',
  },
  recovery: {
    crash: {
      title: 'Something went wrong',
      detail: 'Everything you saved is still on this device.',
    },
    openFailed: {
      title: "Your data couldn't be opened",
      detail: 'Nothing was erased. Check that the device has free storage, then try again.',
    },
    newerData: {
      title: 'Update Dreamward to continue',
      detail: 'Your data was saved by a newer version. Nothing was erased.',
    },
    otherTab: {
      title: 'Dreamward is open in another tab',
      detail: 'Close that tab, and it will open here.',
    },
  },
};
