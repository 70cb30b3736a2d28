export const subscription = {
  title: 'Subscription',
  plans: {
    free: 'Free plan',
    paid: 'Paid plan',
  },
  states: {
    free: {
      title: 'Free plan',
      message: 'Every feature, for one store and five people. The paid plan lifts both limits.',
    },
    active: {
      title: 'Paid plan',
      message: 'Your subscription is active. Change or cancel it in your app store account.',
    },
    granted: {
      title: 'Paid plan',
      message:
        'It was set up by whoever runs your Shelfround server. There is nothing to pay in the app.',
    },
    grace: {
      title: 'Payment overdue',
      message:
        'The paid plan still works. Update the payment method in your app store account to keep it.',
    },
    onHold: {
      title: 'Subscription on hold',
      message:
        'Everything keeps working, but you can’t add stores or people beyond the free plan. Update the payment method in your app store account, then restore purchases.',
    },
    canceled: {
      title: 'Subscription ended',
      message:
        'Your stores and staff keep working. Subscribe again to add more beyond the free plan.',
    },
  },
  usageGroup: 'In use',
  usage: '{{used, number}} of {{max}}',
  freePlanUsage: '{{used, number}} of {{max}} on the free plan',
  overLimit: 'Over the limit. They keep working, but you can’t add more.',
  noLimit: 'No limit',
  plansGroup: 'Unlimited stores and staff',
  plansFailed: 'The prices couldn’t be loaded from the app store.',
  periods: {
    month: {
      price: '{{price}} a month',
      description: 'Billed monthly, for the whole chain',
    },
    year: {
      price: '{{price}} a year',
      description: 'Billed yearly, for the whole chain',
    },
  },
  renewalTerms: 'It renews by itself until you cancel it in your app store account.',
  purchase: 'Upgrade',
  restore: 'Restore purchases',
  confirmNow: 'Confirm now',
  unavailable:
    'Purchases are unavailable in this version of the app. To change the plan, ask whoever runs your Shelfround server.',
  outcomes: {
    upgraded: 'The paid plan is on. Thank you!',
    inactive: 'We found your subscription, but it isn’t active.',
    unconfirmed:
      'Your purchase is safe on this phone, but the server hasn’t confirmed it yet. We’ll keep trying, so don’t buy it again.',
    pending: 'The payment is waiting for approval. The plan switches on once it goes through.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed: 'The purchase didn’t go through. Check your payment method and try again.',
    nothingToRestore: 'This app store account has no subscription.',
    restoreFailed: 'The app store can’t be reached. Try again later.',
  },
  upgrade: {
    storeCount: {
      title: 'Room for more stores',
      message: 'The free plan covers {{max}} store. Upgrade to add as many as you need.',
    },
    activeUserCount: {
      title: 'Room for more people',
      message: 'The free plan covers {{max}} people. Upgrade to add as many as you need.',
    },
    confirm: 'See plans',
    cancel: 'Not now',
  },
};
