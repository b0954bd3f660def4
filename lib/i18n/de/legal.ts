export const legal = {
  legal: {
    title: 'Rechtliches',
    summary: 'Information, keine Rechtsberatung',
    advice:
      'Langfrei wendet allgemeine Regeln auf deine Angaben an. Deinen Einzelfall kann die App nicht beurteilen, und sie ist nicht anwaltlich geprüft. Wende dich im Streitfall an Betriebsrat, Gewerkschaft oder eine Kanzlei.',
    notCovered:
      'Nicht abgedeckt sind Beamtenverhältnisse, das Urlaubskassenverfahren am Bau und wechselnde Schichtpläne.',
    agreementsTitle: 'Tarifverträge',
    storageTitle: 'Was wo gespeichert wird',
    storage:
      'Profil, Urlaub, Szenarien, Ergebnisse, Einstellungen und Kaufstatus liegen nur auf diesem Gerät. Es gibt keine Anmeldung und keinen Server. Die Daten verlassen das Gerät nur, wenn du etwas teilst, oder mit der Datensicherung deines Geräts. „Alle Daten löschen“ entfernt alles außer dem Kaufstatus.',
    adsTitle: 'Werbung und Kauf',
    ads: 'Die kostenlose Version kann Werbung zeigen, wenn du das erlaubst. Werbepartner dürfen dann Gerätekennungen und Angaben zur Einwilligung verarbeiten; deine Einträge bekommen sie nicht. Einen Kauf wickelt der App-Store nach seinen eigenen Bedingungen ab.',
    sourcesTitle: 'Quellen',
    sources:
      'Die Regeln folgen dem Bundesurlaubsgesetz (BUrlG), dem Bürgerlichen Gesetzbuch (BGB), dem Jugendarbeitsschutzgesetz (JArbSchG), dem SGB IX und der Rechtsprechung des Bundesarbeitsgerichts (BAG). Die Feiertage werden auf dem Gerät berechnet.',
    licencesTitle: 'Schriften und Symbole',
    licences:
      'Bricolage Grotesque (© 2022 The Bricolage Grotesque Project Authors) und Figtree (© 2022 The Figtree Project Authors) stehen unter der SIL Open Font License 1.1, die Feather-Symbole unter der MIT-Lizenz.',
    openAct: 'Bundesurlaubsgesetz lesen',
  },
};
