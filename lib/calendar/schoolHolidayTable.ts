import type { StateCode } from './states';

export type SchoolHolidayKind =
  'winter' | 'spring' | 'easter' | 'whitsun' | 'summer' | 'autumn' | 'christmas' | 'freeDay';

/**
 * Space-separated periods, each `MM-DD` or `MM-DD/MM-DD` (inclusive), keyed by their start year.
 */
type StateTable = Partial<Record<number, Partial<Record<SchoolHolidayKind, string>>>>;

// Dates set by the education ministries of the states, as transcribed by the Schulferienklar
// project (MIT licence). Schools' movable days and the North Sea islands' dates are excluded.
// prettier-ignore
export const SCHOOL_HOLIDAY_TABLE: Record<StateCode, StateTable> = {
  'DE-BB': {
    2025: { christmas: '12-22/01-02' },
    2026: { winter: '02-02/02-07', easter: '03-30/04-10', freeDay: '05-26', summer: '07-09/08-22', autumn: '10-19/10-30', christmas: '12-23/01-02' },
    2027: { winter: '02-01/02-06', easter: '03-22/04-03', freeDay: '05-18', summer: '07-01/08-14', autumn: '10-11/10-23', christmas: '12-23/12-31' },
    2028: { winter: '01-31/02-05', easter: '04-10/04-22', summer: '06-29/08-12', autumn: '10-02/10-14', christmas: '12-22/01-02' },
    2029: { winter: '01-29/02-03', easter: '03-26/04-06', freeDay: '05-22', summer: '06-28/08-11', autumn: '10-01/10-12', christmas: '12-21/01-04' },
    2030: { winter: '02-04/02-09', easter: '04-15/04-26', summer: '07-04/08-17' },
  },
  'DE-BE': {
    2025: { christmas: '12-22/01-02' },
    2026: { winter: '02-02/02-07', easter: '03-30/04-10', freeDay: '05-15 05-26', summer: '07-09/08-22', autumn: '10-19/10-31', christmas: '12-23/01-02' },
    2027: { winter: '02-01/02-06', easter: '03-22/04-02', freeDay: '05-07 05-18/05-19', summer: '07-01/08-14', autumn: '10-11/10-23', christmas: '12-22/12-31' },
    2028: { winter: '01-31/02-05', easter: '04-10/04-22', freeDay: '05-26 06-01/06-02', summer: '07-01/08-12', autumn: '10-02/10-14', christmas: '12-22/01-02' },
    2029: { winter: '01-29/02-03', freeDay: '03-09 04-30 05-11', easter: '03-26/04-06', whitsun: '05-22/05-25', summer: '07-01/08-11', autumn: '10-01/10-12', christmas: '12-21/01-04' },
    2030: { winter: '02-04/02-09', easter: '04-15/04-26', freeDay: '05-31 06-07', summer: '07-04/08-17' },
  },
  'DE-BW': {
    2025: { christmas: '12-22/01-05' },
    2026: { easter: '03-30/04-11', whitsun: '05-26/06-05', summer: '07-30/09-12', autumn: '10-26/10-30', christmas: '12-23/01-09' },
    2027: { freeDay: '03-25', easter: '03-30/04-03', whitsun: '05-18/05-29', summer: '07-29/09-11', autumn: '11-02/11-06', christmas: '12-23/01-08' },
    2028: { freeDay: '04-13', easter: '04-18/04-22', whitsun: '06-06/06-17', summer: '07-27/09-09', autumn: '10-30/11-03', christmas: '12-23/01-05' },
    2029: { easter: '03-26/04-07', whitsun: '05-22/06-01', summer: '07-26/09-08', autumn: '10-29/11-02', christmas: '12-22/01-05' },
    2030: { easter: '04-15/04-26', whitsun: '06-11/06-21', summer: '07-25/09-07' },
  },
  'DE-BY': {
    2025: { christmas: '12-22/01-05' },
    2026: { spring: '02-16/02-20', easter: '03-30/04-10', whitsun: '05-26/06-05', summer: '08-03/09-14', autumn: '11-02/11-06', christmas: '12-24/01-08' },
    2027: { spring: '02-08/02-12', easter: '03-22/04-02', whitsun: '05-18/05-28', summer: '08-02/09-13', autumn: '11-02/11-05', christmas: '12-24/01-07' },
    2028: { spring: '02-28/03-03', easter: '04-10/04-21', whitsun: '06-06/06-16', summer: '07-31/09-11', autumn: '10-30/11-03', christmas: '12-23/01-05' },
    2029: { spring: '02-12/02-16', easter: '03-26/04-06', whitsun: '05-22/06-01', summer: '07-30/09-10', autumn: '10-29/11-02', christmas: '12-24/01-04' },
    2030: { spring: '03-04/03-08', easter: '04-15/04-26', whitsun: '06-11/06-21', summer: '07-29/09-09' },
  },
  'DE-HB': {
    2025: { christmas: '12-22/01-05' },
    2026: { winter: '02-02/02-03', easter: '03-23/04-07', freeDay: '05-15 05-26', summer: '07-02/08-12', autumn: '10-12/10-24', christmas: '12-23/01-09' },
    2027: { winter: '02-01/02-02', easter: '03-22/04-03', freeDay: '05-07 05-18', summer: '07-08/08-18', autumn: '10-18/10-30', christmas: '12-23/01-08' },
    2028: { winter: '01-31/02-01', easter: '04-10/04-22', freeDay: '05-26 06-06 10-02', summer: '07-20/08-30', autumn: '10-23/11-04', christmas: '12-27/01-06' },
    2029: { winter: '02-01/02-02', easter: '03-19/04-03', freeDay: '04-30 05-11 05-22 10-04/10-05', summer: '07-19/08-29', autumn: '10-22/11-02', christmas: '12-21/01-05' },
    2030: { winter: '01-31/02-01', easter: '04-08/04-23', freeDay: '05-31 06-11', summer: '07-11/08-21' },
  },
  'DE-HE': {
    2025: { christmas: '12-22/01-10' },
    2026: { easter: '03-30/04-10', summer: '06-29/08-07', autumn: '10-05/10-17', christmas: '12-23/01-12' },
    2027: { easter: '03-22/04-02', summer: '06-28/08-06', autumn: '10-04/10-16', christmas: '12-23/01-11' },
    2028: { easter: '04-03/04-14', summer: '07-03/08-11', autumn: '10-09/10-20', christmas: '12-27/01-12' },
    2029: { easter: '03-29/04-13', summer: '07-16/08-24', autumn: '10-15/10-26', christmas: '12-24/01-11' },
    2030: { easter: '04-08/04-22', summer: '07-22/08-30' },
  },
  'DE-HH': {
    2025: { christmas: '12-17/01-02' },
    2026: { winter: '01-30', spring: '03-02/03-13', whitsun: '05-11/05-15', summer: '07-09/08-19', autumn: '10-19/10-30', christmas: '12-21/01-01' },
    2027: { winter: '01-29', spring: '03-01/03-12', whitsun: '05-07/05-14', summer: '07-01/08-11', autumn: '10-11/10-22', christmas: '12-20/12-31' },
    2028: { winter: '01-28', spring: '03-06/03-17', whitsun: '05-22/05-26', summer: '07-03/08-11', autumn: '10-02/10-13', freeDay: '10-30', christmas: '12-18/12-29' },
    2029: { winter: '02-02', spring: '03-05/03-16', whitsun: '05-11/05-18', summer: '07-02/08-10', autumn: '10-01/10-12', christmas: '12-21/01-04' },
    2030: { winter: '02-01', spring: '03-04/03-15', whitsun: '05-20/05-24', freeDay: '05-31', summer: '07-04/08-14' },
  },
  'DE-MV': {
    2025: { christmas: '12-20/01-03' },
    2026: { winter: '02-09/02-20', easter: '03-30/04-08', freeDay: '05-15', whitsun: '05-22/05-26', summer: '07-13/08-22', autumn: '10-15/10-24', christmas: '12-21/01-02' },
    2027: { winter: '02-08/02-19', easter: '03-24/04-02', freeDay: '05-07', whitsun: '05-14/05-18', summer: '07-05/08-14', autumn: '10-14/10-23', christmas: '12-22/01-04' },
    2028: { winter: '02-05/02-17 02-18', easter: '04-12/04-21', freeDay: '05-26 10-02 10-30', whitsun: '06-02/06-06', summer: '06-26/08-05', autumn: '10-23/10-28', christmas: '12-22/01-02' },
    2029: { winter: '02-05/02-16', freeDay: '03-09 04-30 05-11 10-29 10-30', easter: '03-28/04-06', whitsun: '05-18/05-22', summer: '06-18/07-28', autumn: '10-22/10-27', christmas: '12-21/01-04' },
    2030: { winter: '02-04/02-15', easter: '04-17/04-26', freeDay: '05-31', whitsun: '06-07/06-11', summer: '07-01/08-10' },
  },
  'DE-NI': {
    2025: { christmas: '12-22/01-05' },
    2026: { winter: '02-02/02-03', easter: '03-23/04-07', freeDay: '05-15 05-26', summer: '07-02/08-12', autumn: '10-12/10-24', christmas: '12-23/01-09' },
    2027: { winter: '02-01/02-02', easter: '03-22/04-03', freeDay: '05-07 05-18', summer: '07-08/08-18', autumn: '10-16/10-30', christmas: '12-23/01-08' },
    2028: { winter: '01-31/02-01', easter: '04-10/04-22', freeDay: '05-26 06-06 10-02', summer: '07-20/08-30', autumn: '10-23/11-04', christmas: '12-27/01-06' },
    2029: { winter: '02-01/02-02', easter: '03-19/04-03', freeDay: '04-30 05-11 05-22 10-04/10-05', summer: '07-19/08-29', autumn: '10-22/11-02', christmas: '12-21/01-05' },
    2030: { winter: '01-31/02-01', easter: '04-08/04-23', freeDay: '05-31 06-11', summer: '07-11/08-21' },
  },
  'DE-NW': {
    2025: { christmas: '12-22/01-06' },
    2026: { easter: '03-30/04-11', freeDay: '05-26', summer: '07-20/09-01', autumn: '10-17/10-31', christmas: '12-23/01-06' },
    2027: { easter: '03-22/04-03', freeDay: '05-18', summer: '07-19/08-31', autumn: '10-23/11-06', christmas: '12-24/01-08' },
    2028: { easter: '04-10/04-22', summer: '07-10/08-22', autumn: '10-23/11-04', christmas: '12-21/01-05' },
    2029: { easter: '03-26/04-07', freeDay: '05-22', summer: '07-02/08-14', autumn: '10-15/10-27', christmas: '12-20/01-04' },
    2030: { easter: '04-15/04-27', summer: '06-24/08-06' },
  },
  'DE-RP': {
    2025: { christmas: '12-22/01-07' },
    2026: { easter: '03-30/04-10', summer: '06-29/08-07', autumn: '10-05/10-16', christmas: '12-23/01-08' },
    2027: { easter: '03-22/04-02', summer: '06-28/08-06', autumn: '10-04/10-15', christmas: '12-23/01-07' },
    2028: { easter: '04-10/04-21', summer: '07-03/08-11', autumn: '10-09/10-20', christmas: '12-21/01-08' },
    2029: { easter: '03-26/04-06', summer: '07-16/08-24', autumn: '10-22/11-02', christmas: '12-24/01-09' },
    2030: { easter: '04-15/04-30' },
  },
  'DE-SH': {
    2025: { christmas: '12-19/01-06' },
    2026: { easter: '03-26/04-10', freeDay: '05-15', summer: '07-04/08-15', autumn: '10-12/10-24', christmas: '12-21/01-06' },
    2027: { easter: '03-30/04-10', freeDay: '05-07', summer: '07-03/08-14', autumn: '10-11/10-23', christmas: '12-23/01-08' },
    2028: { easter: '04-03/04-15', freeDay: '05-26', summer: '06-24/08-04', autumn: '10-16/10-30', christmas: '12-21/01-05' },
    2029: { easter: '03-23/04-06', freeDay: '05-11', summer: '06-23/08-03', autumn: '10-08/10-19', christmas: '12-21/01-08' },
    2030: { easter: '04-08/04-20', freeDay: '05-31', summer: '07-08/08-17', autumn: '10-14/10-25', christmas: '12-20/01-06' },
  },
  'DE-SL': {
    2025: { christmas: '12-22/01-02' },
    2026: { winter: '02-16/02-20', easter: '04-07/04-17', summer: '06-29/08-07', autumn: '10-05/10-16', christmas: '12-21/12-31' },
    2027: { winter: '02-08/02-12', easter: '03-30/04-09', summer: '06-28/08-06', autumn: '10-04/10-15', christmas: '12-20/12-31' },
    2028: { winter: '02-21/02-29', easter: '04-12/04-21', summer: '07-03/08-11', autumn: '10-09/10-20', christmas: '12-20/01-02' },
    2029: { winter: '02-12/02-16', easter: '03-26/04-06', whitsun: '05-22/05-25', summer: '07-16/08-24', autumn: '10-22/11-02', christmas: '12-21/01-04' },
    2030: { winter: '02-25/03-05', easter: '04-15/04-26', summer: '07-22/08-30' },
  },
  'DE-SN': {
    2025: { christmas: '12-22/01-02' },
    2026: { winter: '02-09/02-21', easter: '04-03/04-10', freeDay: '05-15', summer: '07-04/08-14', autumn: '10-12/10-24', christmas: '12-23/01-02' },
    2027: { winter: '02-08/02-19', easter: '03-26/04-02', freeDay: '05-07', whitsun: '05-15/05-18', summer: '07-10/08-20', autumn: '10-11/10-23', christmas: '12-23/01-01' },
    2028: { winter: '02-14/02-26', easter: '04-14/04-22', freeDay: '05-26', summer: '07-22/09-01', autumn: '10-23/11-03', christmas: '12-23/01-03' },
    2029: { winter: '02-05/02-16', easter: '03-29/04-06', freeDay: '05-11', whitsun: '05-19/05-22', summer: '07-21/08-31', autumn: '10-22/11-02', christmas: '12-22/01-04' },
    2030: { winter: '02-18/03-01', easter: '04-19/04-26', freeDay: '05-31', whitsun: '06-08/06-11', summer: '07-13/08-23' },
  },
  'DE-ST': {
    2025: { christmas: '12-22/01-05' },
    2026: { winter: '01-31/02-06', easter: '03-30/04-04', whitsun: '05-26/05-29', summer: '07-04/08-14', autumn: '10-19/10-30', christmas: '12-21/01-02' },
    2027: { winter: '02-01/02-06', easter: '03-22/03-27', whitsun: '05-15/05-22', summer: '07-10/08-20', autumn: '10-18/10-23', christmas: '12-20/12-31' },
    2028: { winter: '02-07/02-12', easter: '04-10/04-22', whitsun: '06-03/06-10', summer: '07-22/09-01', freeDay: '10-02', autumn: '10-30/11-03', christmas: '12-21/01-02' },
    2029: { winter: '02-05/02-10', easter: '03-26/03-31', freeDay: '04-30', whitsun: '05-11/05-25', summer: '07-21/08-31', autumn: '10-29/11-02', christmas: '12-21/01-05' },
    2030: { winter: '02-04/02-08', easter: '04-08/04-20', freeDay: '05-31', whitsun: '06-03/06-08', summer: '07-13/08-23' },
  },
  'DE-TH': {
    2025: { christmas: '12-22/01-03' },
    2026: { winter: '02-16/02-21', easter: '04-07/04-17', freeDay: '05-15', summer: '07-04/08-14', autumn: '10-12/10-24', christmas: '12-23/01-02' },
    2027: { winter: '02-01/02-06', easter: '03-22/04-03', freeDay: '05-07', summer: '07-10/08-20', autumn: '10-09/10-23', christmas: '12-23/12-31' },
    2028: { winter: '02-07/02-12', easter: '04-03/04-15', freeDay: '05-26', summer: '07-22/09-01', autumn: '10-23/11-03', christmas: '12-23/01-05' },
    2029: { winter: '02-12/02-17', easter: '03-26/04-07', freeDay: '05-11', summer: '07-21/08-31', autumn: '10-22/11-03', christmas: '12-22/01-04' },
    2030: { winter: '02-11/02-16', easter: '04-08/04-20', freeDay: '05-31', summer: '07-13/08-23' },
  },
};
