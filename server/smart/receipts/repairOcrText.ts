const DIGITS_BY_LOOKALIKE: Record<string, string> = { O: '0', o: '0', C: '0', D: '0', I: '1', l: '1', S: '5', B: '8' };

function replaceLookalikes(text: string): string {
  return text.replace(/[a-z]/gi, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter);
}

function repairWords(text: string): string {
  return text
    .replace(/\bT ?O ?T ?A ?L\b/g, 'TOTAL')
    .replace(/(t)(?:0ta[l1]|ota ?[1!|](?![\d.,]\d*\b)|ota1)/gi, '$1otal')
    .replace(/(?<![a-z])(?:Ju[1I]|0ct|N0v)(?![a-z])/gi, (month) => month.replace('0', 'o').replace(/[1I]$/i, 'l'));
}

function repairDates(text: string): string {
  return (
    text
      .replace(/[′`"]/g, "'")
      // 1O/O5/2O26
      .replace(/(?<![a-z\d])[\dOoIlB]{1,2}([-/.])[\dOoIlB]{1,2}\1[\dOoIlSB]{2,4}(?![a-zA-Z])/g, replaceLookalikes)
      // 14 : 05
      .replace(/(?<=\b\d\d?)(?: :|: | : )(?=[0-5]\d(?![\d.,/-]))/g, ':')
      // 10/05/20266:21
      .replace(/(?<=[-/., ]20\d\d|\d\/\d\d?\/(?!20\d\d?:)\d\d|'\d\d)(?=\d\d?:\d\d)/g, ' ')
      // 10/0512026 and 10105/2026
      .replace(/(?<![\d/])(\d\d?)\/(\d\d)[17 ]?(?=20[0-3]\d(?!\d))/g, '$1/$2/')
      .replace(/(?<![\d/])([0-3]\d)[17]([0-3]\d)(?=\/20[0-3]\d)/g, '$1/$2')
      // 471110/05/2026 and 10/05/20264711
      .replace(/(?<=\d[:.]?)(?=[0-3]\d\/[0-3]\d\/20[0-3]\d)|(?<=\d[./]\d\d[./]20[0-3]\d)(?=[:.]?\d)/g, ' ')
      // 10. 05 .26 and 10,05.2026
      .replace(/(?<![\d.,])([0-3]\d) ?[.,] ?([01]\d) ?[.,] ?((?:20)?\d\d)(?![.,]?\d)/g, '$1.$2.$3')
      .replace(/(?<!\d)(\d\d?) ?([/-]) ?(\d\d?) ?\2 ?(?=\d\d)/g, '$1$2$3$2')
      // Jul 16' 26, Jul1626 8:15 and Jul162026, but not 16 Jul 2026 8:15
      .replace(/(?<=(?<!\b\d\d?[ -])\b[a-z]{3} ?\d\d)(?:' |[ .]?(?=\d\d \d\d?:\d\d))/gi, "'")
      .replace(/(?<=\b[a-z]{3} ?\d\d)(?=20\d\d\b)/gi, ' ')
      // JUL.1626, where 1626 cannot be a year
      .replace(/(?<=\b[a-z]{3}\.(?!20)[0-3]\d)(?=[0-3]\d\b)/gi, "'")
      // 6:21P
      .replace(/(?<=\d:\d\d ?[ap])\b(?!\.)/gi, 'm')
  );
}

function repairAmounts(text: string): string {
  return (
    text
      // 12. 50
      .replace(/(?<=[\dO])(?: ([.,]) ?|([.,]) )(?=\d\d(?![\d:/%]|[.,]\d))/g, '$1$2')
      // $12:50 and RM 12 50
      .replace(/(?<=(?:\$|\bRM) ?\d+)[: -](?=\d\d$)/, '.')
      // 1O.5O
      .replace(/[\dO]+[.,](?:\d[OoCD]|[Oo][\dOo]|\d\d)(?![a-zA-Z]{2}|\d)/g, replaceLookalikes)
      // 1.234.50 and 1,234,50
      .replace(/(?<![\d.,])(\d{1,3})([.,])(\d{3}\2\d\d)(?![.,]?\d)/g, '$1$3')
  );
}

/** Corrects the characters and spaces that OCR most often confuses in totals, dates and amounts. */
export function repairOcrText(text: string): string {
  return repairAmounts(repairDates(repairWords(text)));
}
