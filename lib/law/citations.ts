export interface Citation {
  /** German citation form, used in both languages. */
  label: string;
  url: string;
}

const STATUTES_URL = 'https://www.gesetze-im-internet.de';
const DECISIONS_URL = 'https://www.bundesarbeitsgericht.de/entscheidung';

export const FEDERAL_LEAVE_ACT_URL = `${STATUTES_URL}/burlg/`;

export const CITATIONS = {
  burlg3: { label: '§ 3 BUrlG', url: `${STATUTES_URL}/burlg/__3.html` },
  burlg4: { label: '§ 4 BUrlG', url: `${STATUTES_URL}/burlg/__4.html` },
  burlg5_1: { label: '§ 5 Abs. 1 BUrlG', url: `${STATUTES_URL}/burlg/__5.html` },
  burlg5_1a: { label: '§ 5 Abs. 1 a BUrlG', url: `${STATUTES_URL}/burlg/__5.html` },
  burlg5_1b: { label: '§ 5 Abs. 1 b BUrlG', url: `${STATUTES_URL}/burlg/__5.html` },
  burlg5_1c: { label: '§ 5 Abs. 1 c BUrlG', url: `${STATUTES_URL}/burlg/__5.html` },
  burlg5_2: { label: '§ 5 Abs. 2 BUrlG', url: `${STATUTES_URL}/burlg/__5.html` },
  burlg6: { label: '§ 6 BUrlG', url: `${STATUTES_URL}/burlg/__6.html` },
  burlg7_4: { label: '§ 7 Abs. 4 BUrlG', url: `${STATUTES_URL}/burlg/__7.html` },
  burlg11: { label: '§ 11 BUrlG', url: `${STATUTES_URL}/burlg/__11.html` },
  burlg13: { label: '§ 13 BUrlG', url: `${STATUTES_URL}/burlg/__13.html` },
  bgb188: { label: '§ 188 BGB', url: `${STATUTES_URL}/bgb/__188.html` },
  jarbschg19: { label: '§ 19 JArbSchG', url: `${STATUTES_URL}/jarbschg/__19.html` },
  sgb9_208: { label: '§ 208 SGB IX', url: `${STATUTES_URL}/sgb_9_2018/__208.html` },
  bag406_17: { label: 'BAG 9 AZR 406/17', url: `${DECISIONS_URL}/9-azr-406-17/` },
  bag53_14: { label: 'BAG 9 AZR 53/14 (F)', url: `${DECISIONS_URL}/9-azr-53-14-f/` },
  bag541_15: { label: 'BAG 9 AZR 541/15', url: `${DECISIONS_URL}/9-azr-541-15/` },
} satisfies Record<string, Citation>;

export type CitationId = keyof typeof CITATIONS;
