export const law = {
  law: {
    howCalculated: 'How this is calculated',
    collectiveAgreement:
      'A collective agreement or contract may grant more; it can never grant less than the statutory minimum.',
    collectiveDeviations:
      'A collective agreement may also arrange twelfths, deadlines and pay differently.',
    notAdvice: 'Langfrei gives information, not legal advice.',
    abbreviations: 'BUrlG is the Federal Leave Act. Tap a citation to read the official text.',
  },
  steps: {
    statutoryMinimum: {
      formula: '{{days, number}} × {{daysPerWeek}} ÷ 6 = {{result, number}}',
      reason: 'Statutory minimum for your week',
    },
    youthMinimum: {
      formula: '{{days, number}} × {{daysPerWeek}} ÷ 6 = {{result, number}}',
      reason: 'Minimum for those under {{ageLimit}} on 1 January',
    },
    contractConverted: {
      formula:
        '{{contractDays, number}} × {{daysPerWeek}} ÷ {{contractDaysPerWeek}} = {{result, number}}',
      reason: 'The contract’s figure, converted to your week',
    },
    contractApplies: {
      formula: '{{days, days}} by contract',
      reason: 'Not below the minimum of {{minimum, number}}, so the contract applies',
    },
    minimumApplies: {
      formula: '{{minimum, number}} instead of {{days, number}}',
      reason: 'A contract cannot go below the minimum',
    },
    disabilityTwelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'A twelfth of the extra week per full month of severe disability',
    },
    disabilityAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Extra leave for severe disability',
    },
    waitingPeriodEnd: {
      formula: '{{date, date}}',
      reason: 'Last day of the waiting period: six months from {{startDate, date}}',
    },
    fullClaimStart: {
      formula: '{{date, date}}',
      reason: 'The full claim begins on the day after',
    },
    notEmployed: {
      formula: 'No leave for {{year}}',
      reason: 'The employment does not reach into this year',
    },
    wholeYear: {
      formula: 'Full entitlement',
      reason: 'Employed for all of {{year}}',
    },
    joinedFirstHalf: {
      formula: 'Full entitlement',
      reason: 'The waiting period is over before {{year}} ends',
    },
    leftSecondHalf: {
      formula: 'Full entitlement',
      reason: 'Leaving after 30 June with the waiting period fulfilled',
    },
    joinedLate: {
      formula: 'A twelfth per month',
      reason: 'The full claim does not begin within {{year}}',
    },
    leftEarly: {
      formula: 'A twelfth per month',
      reason: 'Leaving before the full claim begins',
    },
    leftFirstHalf: {
      formula: 'A twelfth per month',
      reason: 'Leaving in the first half of {{year}}',
    },
    fullMonths: {
      formula_one: '{{count}} full month',
      formula_other: '{{count}} full months',
      reason: 'From {{from, date}} to {{to, date}}',
    },
    twelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'The year’s leave for those months',
    },
    clauseTwelfths: {
      formula: '{{days, number}} × {{months}} ÷ 12 = {{result, number}}',
      reason: 'The contract’s twelfths clause',
    },
    roundedUp: {
      formula: '{{days, number}} becomes {{result, number}}',
      reason: 'Half a day or more is rounded up',
    },
    fractionKept: {
      formula: '{{fraction, number}} stays as it is',
      reason: 'Less than half a day is not rounded',
    },
    previousYearDeducted: {
      formula: '{{total, number}} − {{previous, number}} = {{result, number}}',
      reason: 'Less the twelfths that fall in the previous year',
    },
    statutoryFloor: {
      formula: '{{minimum, number}} instead of {{days, number}}',
      reason: 'The clause cannot cut the statutory claim',
    },
    periodShare: {
      formula:
        '{{days, number}} × {{months, number}} ÷ {{totalMonths, number}} = {{result, number}}',
      reason: 'The share from {{from, dayMonth}} to {{to, dayMonth}}',
    },
    periodSum: {
      formula: '{{result, days}} together',
      reason: 'The year’s leave is the sum of its periods',
    },
    weekConverted: {
      formula: '{{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, number}}',
      reason: 'The same weeks off in the new working week',
    },
    earnedExcluded: {
      formula: '{{days, number}} − {{earned, number}} = {{result, number}}',
      reason: 'Days already earned are not converted',
    },
    earnedUntaken: {
      formula: '{{days, number}} − {{taken, number}} = {{result, number}}',
      reason: 'Earned before the change and not yet taken',
    },
    earnedAdded: {
      formula: '{{days, number}} + {{earned, number}} = {{result, number}}',
      reason: 'Days already earned keep their number and their pay',
    },
    takenAheadConverted: {
      formula: '{{days, number}} × {{newDaysPerWeek}} ÷ {{oldDaysPerWeek}} = {{result, number}}',
      reason: 'Days taken beyond the share earned by then, converted to the new week',
    },
    takenAheadDeducted: {
      formula: '{{days, number}} − {{converted, number}} = {{result, number}}',
      reason: 'They count against the later period',
    },
    takenAheadRevalued: {
      formula: '{{days, number}} + {{ahead, number}} − {{converted, number}} = {{result, number}}',
      reason: 'Compensation, because the account deducts those days in full',
    },
    threeSalaries: {
      formula: '3 × {{salary, money}} = {{result, money}}',
      reason: 'Three monthly salaries are 13 weeks',
    },
    dailyRate: {
      formula: '{{earnings, money}} ÷ (13 × {{daysPerWeek}}) = {{result, money}}',
      reason: 'Daily rate',
    },
    payTotal: {
      formula: '{{earnings, money}} × {{days, number}} ÷ {{workdayCount}} = {{result, money}}',
      reason: 'The daily rate for {{days, days}}, rounded only at the end',
    },
    plannedAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Planned days that were never taken',
    },
    lapsedAdded: {
      formula: '{{days, number}} + {{extra, number}} = {{result, number}}',
      reason: 'Without the employer’s warning, leave does not lapse',
    },
    payoutTotal: {
      formula: '{{earnings, money}} × {{days, number}} ÷ {{workdayCount}} = {{result, money}}',
      reason: 'Payout for {{days, days}}, rounded only at the end',
    },
  },
  notices: {
    contractBelowMinimum:
      '{{days, number}} is below the statutory minimum, so {{minimum, days}} are used.',
    sevenDayWeek: 'A permanent seven-day week is not lawful.',
    earlierEmployer:
      'Leave that an earlier employer granted or paid out for the same year can reduce this claim (§ 6 BUrlG).',
    acrossNewYearUnsettled:
      'How a short job across New Year is split between the years is not settled. An employer may count a twelfth differently.',
    earlierStart:
      'Starting on {{betterDate, dayMonth}} instead of {{date, dayMonth}} gives {{betterDays, days}} instead of {{days, number}}.',
    laterEnd:
      'Leaving on {{betterDate, dayMonth}} instead of {{date, dayMonth}} gives {{betterDays, days}} instead of {{days, number}}.',
    takenAheadUnsettled:
      'More days were taken before the change than had been earned by then. The courts have not settled this case, and an employer may count otherwise.',
  },
};
