import { TIPS_LIMITS, type GoalSummary, type Tip, type TipsRequest, type TipsResponse } from '@/core/api/tips';
import { countCodePoints, MAX_LENGTHS } from '@/core/records/fields';

import { listFindings, type Finding } from './listFindings';
import { createTipFormatter, type TipFormatter } from './tipFormatter';

/** Keeps a ledger with many subscriptions or limits from getting five tips of one kind. */
const MAX_TIPS_PER_KIND = 2;

function selectTopFindings(findings: readonly Finding[]): Finding[] {
  const selectedFindings: Finding[] = [];
  for (const finding of [...findings].sort((first, second) => second.impactMinor - first.impactMinor)) {
    const kindCount = selectedFindings.filter(({ kind }) => kind === finding.kind).length;
    if (kindCount < MAX_TIPS_PER_KIND) selectedFindings.push(finding);
  }
  return selectedFindings.slice(0, TIPS_LIMITS.maxTipCount);
}

/** Counts whole days, so the sentence never overstates. Returns null for less than one day. */
function formatPlanDays({ comparedMinor }: Finding, goal: GoalSummary | null, formatter: TipFormatter): string | null {
  if (!goal || comparedMinor === null) return null;
  const dayCount = Math.floor(comparedMinor / goal.requiredTodayMinor);
  return dayCount < 1 ? null : formatter.templates.planDays(formatter.formatCount(dayCount), goal.name);
}

/** Omits a sentence that would exceed the maximum length, because truncating it could change a figure. */
function joinSentences(sentences: readonly string[], separator: string): string {
  return sentences.reduce((text, sentence) => {
    const extendedText = text + separator + sentence;
    return countCodePoints(extendedText) <= MAX_LENGTHS.tip ? extendedText : text;
  });
}

function composeTip(finding: Finding, goal: GoalSummary | null, formatter: TipFormatter): Tip {
  const { kind, impactMinor, target } = finding;
  const { advice, sentenceSeparator } = formatter.templates;
  // An abbreviation such as "Dez." or "kr." at the end of a sentence already has the period.
  const fact = finding.text.replace(/\.\.$/, '.');
  const planDays = formatPlanDays(finding, goal, formatter);
  const sentences = planDays === null ? [fact, advice[kind]] : [fact, planDays, advice[kind]];
  return { kind, text: joinSentences(sentences, sentenceSeparator), impactMinor, target };
}

export function generateTips(request: TipsRequest): TipsResponse {
  const { summary } = request;
  if (summary.expenseCount < TIPS_LIMITS.minExpenseCount) return { hasEnoughData: false, tips: [] };

  const formatter = createTipFormatter(request);
  const findings = selectTopFindings(listFindings(summary, formatter));
  return { hasEnoughData: true, tips: findings.map((finding) => composeTip(finding, summary.goal, formatter)) };
}
