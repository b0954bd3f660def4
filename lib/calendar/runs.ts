/** Consecutive indexes from `start` up to, but excluding, `end`. */
export interface Run {
  start: number;
  end: number;
}

/** The maximal runs of true values in `flags`. */
export function findRuns(flags: readonly boolean[]): Run[] {
  const runs: Run[] = [];
  flags.forEach((isSet, index) => {
    if (!isSet) return;
    const previous = runs.at(-1);
    if (previous?.end === index) previous.end++;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}
