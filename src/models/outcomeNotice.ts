import prettyBytes from 'pretty-bytes';

import { outcomeWording as wording } from '@/constants/wording/shelves';
import { countLabel } from '@/utils/format';

import type { Notice, Outcome } from './actionOutcome';

function adviceOn({ kind, problem }: Outcome): string[] {
  switch (problem?.type) {
    case 'noSpace':
      return [
        wording.spaceNeeded(prettyBytes(problem.neededBytes)),
        ...(problem.binBytes > 0 ? [wording.binHolds(prettyBytes(problem.binBytes))] : []),
      ];
    case 'locationRefused':
      return [wording.locationReason];
    case 'refused':
      return kind === 'hide' ? [wording.hideRefused] : kind === 'favourite' ? [wording.favouriteRefused] : [];
    default:
      return [];
  }
}

const noticeOf = (text: string, sentences: string[]): Notice =>
  sentences.length > 0 ? { text, detail: sentences.join(' ') } : { text };

/** What to tell the user about an outcome. Null where the screen already shows it. */
export function outcomeNotice(outcome: Outcome): Notice | null {
  const { kind, asked, done, problem, rerouted = [], favouritesLost } = outcome;
  const left = wording.left[kind](countLabel(asked - done));
  if (problem && done === 0) {
    return noticeOf(
      wording.problems[problem.type],
      problem.type === 'failed' ? [`${left}.`] : adviceOn(outcome),
    );
  }
  const summary = wording.done[kind]?.(countLabel(done));
  if (!summary) return null;

  const sentences = problem ? [`${wording.problems[problem.type]}.`, ...adviceOn(outcome)] : [];
  if (rerouted.length > 0) {
    sentences.push(wording.rerouted(countLabel(rerouted.length), [...new Set(rerouted)].join(' and ')));
  }
  if (favouritesLost) sentences.push(wording.favouritesLost);
  return noticeOf(problem ? `${summary}, ${left}` : summary, sentences);
}
