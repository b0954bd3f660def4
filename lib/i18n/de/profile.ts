export const profile = {
  onboarding: {
    welcome: 'Wenig Urlaub, lange frei',
    headline: 'Ein Urlaubstag, vier Tage frei',
    optionalSection: 'Dein Stand {{year}}',
    carriedHint: 'Was du am 1. Januar ins neue Jahr mitgenommen hast.',
    carriedAfterDeadlineHint:
      'Nur Tage, die du bis zum 31. März genommen hast oder die noch gelten.',
    startDateHint: 'Optional. Wichtig, wenn du dieses oder letztes Jahr angefangen hast.',
    privacy:
      'Keine Anmeldung, kein Server: Deine Angaben bleiben auf diesem Gerät. Du kannst später alles ändern.',
    start: 'Los geht’s',
    stateMissing: 'Wähle zuerst dein Bundesland.',
    startAfterUsedDays:
      'In einem künftigen Job hast du noch keinen Urlaub genommen. Gib den Eintritt in deinen jetzigen Job an oder lösche die genommenen Tage.',
  },
  profile: {
    state: 'Bundesland',
    chooseState: 'Bundesland wählen',
    stateHint: 'Es zählt dein Arbeitsort, nicht dein Wohnort.',
    localHolidays: 'Gelten diese örtlichen Feiertage an deinem Arbeitsort?',
    localAreas: {
      assumption: 'In den meisten Gemeinden Bayerns, auch in München und Augsburg',
      augsburgPeace: 'Nur in der Stadt Augsburg',
      corpusChristi: 'In einigen katholischen Gemeinden, etwa in den Kreisen Bautzen und Eichsfeld',
    },
    workdays: 'Arbeitstage',
    noWorkdays: 'Wähle mindestens einen Arbeitstag.',
    contractDaysHint: 'Optional. Ohne Angabe gilt der gesetzliche Mindesturlaub.',
    contractWeeks_one: 'Das ist {{count, number}} Woche bei einer {{daysPerWeek}}-Tage-Woche.',
    contractWeeks_other: 'Das sind {{count, number}} Wochen bei einer {{daysPerWeek}}-Tage-Woche.',
    otherWeek: 'Gilt die Zahl für eine andere Woche?',
    otherWeekText:
      'Verträge nennen den Urlaub oft für eine Vollzeitwoche. „Werktage“ steht für eine Sechs-Tage-Woche.',
    convertFromWeek: 'Für {{week}} Tage: {{days, number}} übernehmen',
    statutoryMinimum: 'Gesetzlicher Mindesturlaub',
    twelfthsClause: 'Mein Vertrag hat eine Zwölftelregelung',
    twelfthsClauseHint:
      'Im Ein- und Austrittsjahr gibt es den Urlaub dann nur anteilig („pro rata temporis“).',
  },
  settings: {
    week: 'Deine Arbeitswoche',
    app: 'App und Daten',
    language: 'Sprache',
  },
  terms: {
    title: 'Profil',
    summary: 'Bundesland, Arbeitstage, Urlaubstage',
    upcomingChange: 'Ändert sich am {{date, date}}',
    question: 'Ist das eine Änderung oder eine Korrektur?',
    kinds: {
      change: 'Änderung ab Datum',
      correction: 'Korrektur',
    },
    kindHints: {
      change: 'Urlaub vor diesem Datum bleibt so gezählt, wie er ist.',
      correction: 'Die bisherige Angabe war falsch. Früherer Urlaub wird neu gezählt.',
    },
    proposal:
      'Auf deine neue Woche umgerechnet: {{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, days}}. Überschreib die Zahl, wenn dein Vertrag etwas anderes sagt.',
    periods: 'Zeitraum, den du bearbeitest',
    until: 'Bis {{date, date}}',
    from: 'Ab {{date, date}}',
    deleteChange: 'Änderung vom {{date, date}} löschen',
    changeDeleted: 'Änderung gelöscht.',
    kindMissing: 'Wähle oben, ob es eine Änderung oder eine Korrektur ist.',
  },
  employment: {
    title: 'Job',
    summary: 'Eintritt, Austritt, neuer Job',
    startHint: 'Leer lassen, wenn du schon länger dabei bist.',
    endHint: 'Leer lassen, wenn kein Ende feststeht.',
    newJob: 'Neuer Job',
    newJobSummary: 'Neues Konto beginnen, Einträge behalten',
    newJobText:
      'Das Konto beginnt neu. Frühere Einträge bleiben, zählen aber nicht mehr. Gelöscht werden:\n• Resturlaub, genommene Tage, Anpassungen\n• datierte Änderungen im Profil\n• künftige eigene freie Tage\n• die Regel für Heiligabend und Silvester',
    newJobInFuture:
      'Nach dem Speichern siehst du das Konto deines jetzigen Jobs nicht mehr. Brauchst du es noch, trag unter „Job“ den letzten Tag ein und komm zum Start des neuen Jobs wieder.',
  },
  extraLeave: {
    title: 'Zusatzurlaub',
    summary: 'Unter 18, Schwerbehinderung',
    text: 'Beide Angaben sind freiwillig. Sie bleiben auf diesem Gerät und erhöhen deinen Anspruch, wo das Gesetz es vorsieht.',
    birthDate: 'Geburtsdatum',
    birthDateHint:
      'Wer am 1. Januar noch nicht 18 ist, hat einen höheren Mindesturlaub (§ 19 JArbSchG).',
    birthInFuture: 'Das Geburtsdatum muss in der Vergangenheit liegen.',
    disabledSince: 'Schwerbehinderung seit',
    disabledSinceHint:
      'Ab einem Grad der Behinderung von 50 gibt es eine Woche mehr im Jahr (§ 208 SGB IX).',
  },
  daysOff: {
    title: 'Freie Tage',
    summary: 'Heiligabend, Silvester, eigene freie Tage',
    evesText:
      'Laut Gesetz sind Heiligabend und Silvester normale Arbeitstage. Wie viel Urlaub kosten sie bei dir? Deine Angabe gilt für alle Jahre, auch für vergangene.',
    christmasEve: 'Heiligabend',
    newYearsEve: 'Silvester',
    fullDay: 'Ganzer Tag',
    halfDay: 'Halber Tag',
    free: 'Frei',
    own: 'Eigene freie Tage',
    ownText:
      'Tage, an denen du frei hast, ohne Urlaub zu nehmen: ein betriebsfreier Tag, Gleitzeit, Sonderurlaub.',
    add: 'Freie Tage eintragen',
    removed: 'Freier Tag entfernt.',
    name: 'Bezeichnung (optional)',
    namePlaceholder: 'Gleittag',
    tooMany: 'Trag höchstens {{max}} Arbeitstage auf einmal ein.',
  },
};
