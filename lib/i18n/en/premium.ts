export const premium = {
  premium: {
    title: 'Langfrei Premium',
    badge: 'Premium',
    active: 'Unlocked',
    sample: 'Your whole {{year}} with the year plan',
    features: {
      budget: {
        title: 'Plan up to {{premium}} days',
        text: 'Instead of {{free}}, for bridges and the year plan',
      },
      scenarios: {
        title: 'Scenarios',
        text: 'Save plans and compare them',
      },
      pay: {
        title: 'Vacation pay and payout',
        text: 'What your leave is worth in euros',
      },
      noAds: {
        title: 'No ads',
        text: 'For good',
      },
    },
    oneTime: 'One-time purchase, no subscription',
    buy: 'Buy for {{price}}',
    loadingPrice: 'Loading the price',
    restore: 'Restore purchase',
    askingStore: 'Asking the store …',
    unlocked: 'Premium is unlocked',
    unlockedText: 'Thank you! Every feature is now yours, for good and without ads.',
    notForSale: 'This build sells nothing',
    notForSaleText: 'It is not connected to an app store. All free features work as usual.',
    outcomes: {
      restored: 'Purchase restored',
      pending: 'Your purchase is pending',
      refused: 'The purchase was not completed',
      unreachable: 'No connection, try again later',
      none: 'No purchase found',
    },
    outcomeHints: {
      pending:
        'Premium unlocks once the store confirms it. Langfrei checks each time you come back.',
      refused: 'You can keep using the free features or try again.',
      unreachable: 'Only buying needs the store. Everything else works offline.',
      none: 'Check that this device uses the store account you bought with.',
    },
  },
  consent: {
    title: 'Ads',
    question: 'May Langfrei show ads?',
    text: 'Ads support the free version. If you agree, ad partners may process device identifiers and your consent. They never get your leave data.',
    allow: 'Allow ads',
    deny: 'Decline ads',
    footnote:
      'The app works the same either way. You can change your choice in Settings at any time.',
    premium: 'With Premium you see no ads',
    states: {
      granted: 'You have allowed ads',
      denied: 'You have declined ads',
      unset: 'You have not chosen yet',
    },
  },
};
