export const legal = {
  legal: {
    title: 'Legal notice',
    summary: 'Information, not legal advice',
    advice:
      'Langfrei applies general rules to what you enter. It cannot judge your own case, and no lawyer has reviewed it. In a dispute, ask your works council, your union or a lawyer.',
    notCovered:
      'It does not cover civil servants, the construction trade’s leave scheme or changing rotas.',
    agreementsTitle: 'Collective agreements',
    storageTitle: 'What is stored, and where',
    storage:
      'Your profile, leave, scenarios, results, settings and purchase status are stored on this device only. There is no account and no server. They leave it only when you share something or as part of your device’s own backup. “Delete all data” removes everything but the purchase status.',
    adsTitle: 'Ads and purchase',
    ads: 'Free use may show ads if you allow them. Ad partners may then process device identifiers and consent information; they get none of your entries. The app store handles a purchase under its own terms.',
    sourcesTitle: 'Sources',
    sources:
      'The rules follow the Federal Leave Act (BUrlG), the Civil Code (BGB), the Youth Employment Protection Act (JArbSchG), Social Code IX (SGB IX) and the case law of the Federal Labour Court (BAG). Public holidays are computed on the device.',
    licencesTitle: 'Fonts and icons',
    licences:
      'Bricolage Grotesque (© 2022 The Bricolage Grotesque Project Authors) and Figtree (© 2022 The Figtree Project Authors) are used under the SIL Open Font License 1.1. The Feather icons are used under the MIT licence.',
    openAct: 'Read the Federal Leave Act',
  },
};
