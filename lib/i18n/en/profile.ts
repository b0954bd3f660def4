export const profile = {
  onboarding: {
    welcome: 'Little leave, long breaks',
    headline: 'One leave day, four days off',
    optionalSection: 'Where you stand in {{year}}',
    carriedHint: 'Unused days from last year, as of 1 January.',
    carriedAfterDeadlineHint: 'Only days that you used by 31 March or that are still valid.',
    startDateHint: 'Optional. It matters if you joined this year or last.',
    privacy:
      'No sign-up, no server: what you enter stays on this device. You can change all of it later.',
    start: 'Get started',
    stateMissing: 'Choose your state to begin.',
    startAfterUsedDays:
      'A job that has not begun has no used days. Enter the start of your current job, or clear those days.',
  },
  profile: {
    state: 'Federal state',
    chooseState: 'Choose your state',
    stateHint: 'Where you work, not where you live.',
    localHolidays: 'Do these local holidays apply at your workplace?',
    localAreas: {
      assumption: 'In most of Bavaria, Munich and Augsburg included',
      augsburgPeace: 'Only in the city of Augsburg',
      corpusChristi:
        'In some Catholic municipalities, such as in the districts of Bautzen and Eichsfeld',
    },
    workdays: 'Workdays',
    noWorkdays: 'Choose at least one workday.',
    contractDaysHint: 'Optional. If empty, the statutory minimum applies.',
    contractWeeks_one: 'That is {{count, number}} week on a {{daysPerWeek}}-day week.',
    contractWeeks_other: 'That is {{count, number}} weeks on a {{daysPerWeek}}-day week.',
    otherWeek: 'Does your contract assume another week?',
    otherWeekText:
      'Contracts often state leave for a full-time week. “Werktage” means a six-day week.',
    convertFromWeek: 'For a {{week}}-day week: use {{days, number}}',
    statutoryMinimum: 'Statutory minimum',
    twelfthsClause: 'My contract has a twelfths clause',
    twelfthsClauseHint:
      'It grants leave month by month in the year of joining or leaving (“pro rata temporis”).',
  },
  settings: {
    week: 'Your working week',
    app: 'App and data',
    language: 'Language',
  },
  terms: {
    title: 'Profile',
    summary: 'State, workdays, leave days',
    upcomingChange: 'Changes on {{date, date}}',
    question: 'Is this a change or a correction?',
    kinds: {
      change: 'Change from a date',
      correction: 'Correction',
    },
    kindHints: {
      change: 'Leave before that date stays counted as it is.',
      correction: 'The old entry was wrong. Earlier leave is counted again.',
    },
    proposal:
      'Converted to your new week: {{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, days}}. Overwrite it if your contract says otherwise.',
    periods: 'Period to edit',
    until: 'Until {{date, date}}',
    from: 'From {{date, date}}',
    deleteChange: 'Delete the change of {{date, date}}',
    changeDeleted: 'Change deleted.',
    kindMissing: 'Choose above whether this is a change or a correction.',
  },
  employment: {
    title: 'Employment',
    summary: 'First and last day, new job',
    startHint: 'Leave empty if you joined before last year.',
    endHint: 'Leave empty if no end is set.',
    newJob: 'New job',
    newJobSummary: 'Start a fresh account and keep your entries',
    newJobText:
      'The account starts afresh. Earlier entries stay but are no longer charged. This is cleared:\n• carried-over, used and adjusted days\n• dated changes of your profile\n• future own days off\n• the rule for 24 and 31 December',
    newJobInFuture:
      'Once saved, your current job’s balance is no longer shown. To keep it in view, enter its last day under Employment and come back when the new job begins.',
  },
  extraLeave: {
    title: 'Extra leave',
    summary: 'Under 18, severe disability',
    text: 'Both dates are optional. They stay on this device and raise your entitlement where the law says so.',
    birthDate: 'Date of birth',
    birthDateHint: 'Anyone under 18 on 1 January has a higher minimum (§ 19 JArbSchG).',
    birthInFuture: 'The date of birth must be in the past.',
    disabledSince: 'Severe disability since',
    disabledSinceHint:
      'A degree of disability of 50 or more gives one more week a year (§ 208 SGB IX).',
  },
  daysOff: {
    title: 'Days off',
    summary: '24 and 31 December, own days off',
    evesText:
      'By law, 24 and 31 December are ordinary workdays. How much leave does your employer charge? Your answer applies to every year, past ones too.',
    christmasEve: '24 December',
    newYearsEve: '31 December',
    fullDay: 'Full day',
    halfDay: 'Half day',
    free: 'Free',
    own: 'Own days off',
    ownText:
      'Days on which you are off without using leave: a company holiday, time off in lieu, special leave.',
    add: 'Add days off',
    removed: 'Day off removed.',
    name: 'Name (optional)',
    namePlaceholder: 'Time off in lieu',
    tooMany: 'Add at most {{max}} working days at a time.',
  },
};
