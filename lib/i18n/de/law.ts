export const law = {
  law: {
    howCalculated: 'So wird gerechnet',
    collectiveAgreement:
      'Ein Tarif- oder Arbeitsvertrag kann mehr gewähren, aber nie weniger als den gesetzlichen Mindesturlaub.',
    collectiveDeviations:
      'Ein Tarifvertrag kann außerdem Zwölftelung, Fristen und Entgelt anders regeln.',
    notAdvice: 'Langfrei informiert und ist keine Rechtsberatung.',
    abbreviations:
      'BUrlG steht für Bundesurlaubsgesetz. Tippe auf eine Quelle, um den amtlichen Text zu lesen.',
  },
  steps: {
    statutoryMinimum: {
      formula: '{{days, number}} × {{daysPerWeek}} ÷ 6 = {{result, number}}',
      reason: 'Mindesturlaub für deine Woche',
    },
    youthMinimum: {
      formula: '{{days, number}} × {{daysPerWeek}} ÷ 6 = {{result, number}}',
      reason: 'Mindesturlaub, wenn du am 1. Januar noch nicht {{ageLimit}} bist',
    },
    contractConverted: {
      formula:
        '{{contractDays, number}} × {{daysPerWeek}} ÷ {{contractDaysPerWeek}} = {{result, number}}',
      reason: 'Die Zahl aus dem Vertrag, auf deine Woche umgerechnet',
    },
    contractApplies: {
      formula: '{{days, days}} laut Vertrag',
      reason: 'Nicht unter dem Minimum von {{minimum, number}}, also gilt der Vertrag',
    },
    minimumApplies: {
      formula: '{{minimum, number}} statt {{days, number}}',
      reason: 'Ein Vertrag darf das Minimum nicht unterschreiten',
    },
    disabilityTwelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'Ein Zwölftel der Zusatzwoche je vollem Monat mit Schwerbehinderung',
    },
    disabilityAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Zusatzurlaub bei Schwerbehinderung',
    },
    waitingPeriodEnd: {
      formula: '{{date, date}}',
      reason: 'Ende der Wartezeit: sechs Monate ab dem {{startDate, date}}',
    },
    fullClaimStart: {
      formula: '{{date, date}}',
      reason: 'Am Tag danach entsteht der volle Anspruch',
    },
    notEmployed: {
      formula: 'Kein Urlaub für {{year}}',
      reason: 'Das Arbeitsverhältnis besteht in diesem Jahr nicht',
    },
    wholeYear: {
      formula: 'Voller Anspruch',
      reason: 'Das ganze Jahr {{year}} beschäftigt',
    },
    joinedFirstHalf: {
      formula: 'Voller Anspruch',
      reason: 'Die Wartezeit ist noch im Jahr {{year}} erfüllt',
    },
    leftSecondHalf: {
      formula: 'Voller Anspruch',
      reason: 'Austritt nach dem 30. Juni bei erfüllter Wartezeit',
    },
    joinedLate: {
      formula: 'Ein Zwölftel je Monat',
      reason: 'Der volle Anspruch entsteht {{year}} noch nicht',
    },
    leftEarly: {
      formula: 'Ein Zwölftel je Monat',
      reason: 'Austritt, bevor der volle Anspruch entsteht',
    },
    leftFirstHalf: {
      formula: 'Ein Zwölftel je Monat',
      reason: 'Austritt in der ersten Hälfte des Jahres {{year}}',
    },
    fullMonths: {
      formula_one: '{{count}} voller Monat',
      formula_other: '{{count}} volle Monate',
      reason: 'Vom {{from, date}} bis zum {{to, date}}',
    },
    twelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'Der Jahresurlaub für diese Monate',
    },
    clauseTwelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'Zwölftelregelung aus dem Vertrag',
    },
    roundedUp: {
      formula: 'Aus {{days, number}} wird {{result, number}}',
      reason: 'Ab einem halben Tag wird aufgerundet',
    },
    fractionKept: {
      formula: '{{fraction, number}} bleibt stehen',
      reason: 'Unter einem halben Tag wird nicht gerundet',
    },
    previousYearDeducted: {
      formula: '{{total, number}} − {{previous, number}} = {{result, number}}',
      reason: 'Abzüglich der Zwölftel, die ins Vorjahr fallen',
    },
    statutoryFloor: {
      formula: '{{minimum, number}} statt {{days, number}}',
      reason: 'Die Klausel darf den gesetzlichen Anspruch nicht kürzen',
    },
    periodShare: {
      formula:
        '{{days, number}} × {{months, number}} ÷ {{totalMonths, number}} = {{result, number}}',
      reason: 'Anteil vom {{from, dayMonth}} bis zum {{to, dayMonth}}',
    },
    periodSum: {
      formula: 'Zusammen {{result, days}}',
      reason: 'Der Jahresurlaub ist die Summe seiner Abschnitte',
    },
    weekConverted: {
      formula: '{{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, number}}',
      reason: 'Gleich viele freie Wochen bei der neuen Arbeitswoche',
    },
    earnedExcluded: {
      formula: '{{days, number}} − {{earned, number}} = {{result, number}}',
      reason: 'Schon erworbene Tage werden nicht umgerechnet',
    },
    earnedUntaken: {
      formula: '{{days, number}} − {{taken, number}} = {{result, number}}',
      reason: 'Vor dem Wechsel erworben und noch nicht genommen',
    },
    earnedAdded: {
      formula: '{{days, number}} + {{earned, number}} = {{result, number}}',
      reason: 'Bereits erworbene Tage bleiben ungekürzt und werden wie bisher vergütet',
    },
    takenAheadConverted: {
      formula: '{{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, number}}',
      reason: 'Vorab genommene Tage, auf die neue Woche umgerechnet',
    },
    takenAheadDeducted: {
      formula: '{{days, number}} − {{converted, number}} = {{result, number}}',
      reason: 'Sie werden auf die Zeit nach dem Wechsel angerechnet',
    },
    takenAheadRevalued: {
      formula: '{{days, number}} + {{ahead, number}} − {{converted, number}} = {{result, number}}',
      reason: 'Ausgleich, weil diese Tage im Konto voll abgezogen werden',
    },
    threeSalaries: {
      formula: '3 × {{salary, money}} = {{result, money}}',
      reason: 'Drei Monatsgehälter entsprechen 13 Wochen',
    },
    dailyRate: {
      formula: '{{earnings, money}} ÷ (13 × {{daysPerWeek}}) = {{result, money}}',
      reason: 'Tagessatz',
    },
    payTotal: {
      formula: '{{earnings, money}} × {{days, number}} ÷ {{workdayCount}} = {{result, money}}',
      reason: 'Tagessatz für {{days, days}}, erst am Ende gerundet',
    },
    plannedAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Geplante, nicht genommene Tage',
    },
    lapsedAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Ohne Hinweis des Arbeitgebers verfällt Urlaub nicht',
    },
    payoutTotal: {
      formula: '{{earnings, money}} × {{days, number}} ÷ {{workdayCount}} = {{result, money}}',
      reason: 'Abgeltung für {{days, days}}, erst am Ende gerundet',
    },
  },
  notices: {
    contractBelowMinimum:
      '{{days, number}} liegt unter dem gesetzlichen Mindesturlaub. Es gelten {{minimum, days}}.',
    sevenDayWeek: 'Sieben Arbeitstage pro Woche sind auf Dauer nicht zulässig.',
    earlierEmployer:
      'Urlaub, den ein früherer Arbeitgeber für dasselbe Jahr gewährt oder abgegolten hat, kann diesen Anspruch mindern (§ 6 BUrlG).',
    acrossNewYearUnsettled:
      'Wie ein kurzer Job über den Jahreswechsel aufgeteilt wird, ist nicht abschließend geklärt. Ein Arbeitgeber kann um ein Zwölftel anders rechnen.',
    earlierStart:
      'Ein Eintritt am {{betterDate, dayMonth}} statt am {{date, dayMonth}} bringt {{betterDays, days}} statt {{days, number}}.',
    laterEnd:
      'Ein Austritt am {{betterDate, dayMonth}} statt am {{date, dayMonth}} bringt {{betterDays, days}} statt {{days, number}}.',
    takenAheadUnsettled:
      'Vor dem Wechsel wurden mehr Tage genommen, als bis dahin erworben waren. Die Gerichte haben diesen Fall nicht geklärt; ein Arbeitgeber kann anders rechnen.',
  },
};
