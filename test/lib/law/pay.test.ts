import { calculatePayout, calculateVacationPay } from '@/lib/law/pay';

test('three monthly salaries are the earnings of 13 weeks', () => {
  expect(
    calculateVacationPay({ monthlySalaryCents: 325_000, daysPerWeek: 5, days: 10 }),
  ).toMatchObject({ value: 150_000, dailyRateCents: 15_000 });
});

test('half a cent rounds up', () => {
  expect(calculatePayout({ earningsCents: 65 * 10_050, daysPerWeek: 5, days: 1.15 }).value).toBe(
    11_558,
  );
});

test('planned and lapsed days are added as steps of their own', () => {
  const payout = calculatePayout({
    earningsCents: 975_000,
    daysPerWeek: 5,
    days: 5,
    plannedDays: 3,
    lapsedDays: 2,
  });
  expect(payout).toMatchObject({
    value: 150_000,
    steps: [
      { id: 'dailyRate' },
      { id: 'plannedAdded' },
      { id: 'lapsedAdded' },
      { id: 'payoutTotal' },
    ],
  });
});
