import type { Vocabulary } from '../common/text';

/** The words of typed and spoken notes. Verbs and fillers are removed from the description; nouns stay in it. */
export const NOTE_KEYWORDS = {
  expenseVerb: {
    en: 'spent, spend, paid, payed, pay, bought, buy, cost, costs, cost me, gave, sent, lent, ordered',
    es: 'gasté, pagué, compré, costó',
    de: 'ausgegeben, bezahlt, gezahlt, gekauft',
    fr: 'dépensé, payé, acheté',
    ja: '払った, 買った, 使った, 支払い',
    zh: '花了, 花费, 买了, 付了, 用了, 支出',
  },
  incomeVerb: {
    en: `received, receive, earned, earn, got paid, got pay, was paid, sold, won, gave me, paid me, sent me, paid me back, got back,
      refunded, reimbursed, came in`,
    es: 'recibí, cobré, gané, vendí, me pagaron, me pagó, me dio, me dieron, me devolvió, me devolvieron, me regaló, me regalaron, me ingresaron, he cobrado',
    de: 'erhalten, bekommen, verdient, verkauft, zurückbekommen, gewonnen, hat mir',
    fr: 'reçu, gagné, vendu, touché, m a remboursé, m a rendu, m a donné, m a payé, m a viré',
    ja: 'もらった, 受け取った, 売った, 売れた',
    zh: '收到, 赚了, 卖了, 还我, 转给我, 给了我',
  },
  /** Income only directly before the amount: "got 50 from Ana", but "got coffee for 4". */
  receivingVerb: { en: 'got, made, found' },
  incomeNoun: {
    en: `salary, paycheck, pay check, paycheque, payday, wage, wages, income, bonus, refund, reimbursement, dividend*,
      cashback, cash back, freelance, pension, interest, payout`,
    es: 'sueldo, salario, nómina, ingreso*, reembolso, devolución, quincena, aguinaldo, paga extra, venta, intereses, beca',
    de: 'gehalt, lohn, einnahme*, *erstattung, zinsen, verkauf, rente, kindergeld, weihnachtsgeld, urlaubsgeld, bafög',
    fr: 'salaire, revenu*, remboursement, vente, paie, allocation*, intérêts',
    ja: '給料, 給与, 収入, ボーナス, 賞与, 返金, バイト代, 入金, 売上, 配当, 還付, 報酬',
    zh: '工资, 薪水, 收入, 奖金, 退款, 报销, 利息, 年终奖, 分红, 兼职, 稿费, 提成, 退税',
  },
  /** Expenses whose names contain a word of income. */
  expenseNoun: {
    en: `income tax, card interest, loan interest, mortgage interest, interest charge, interest charges,
      pension contribution, payday loan`,
    zh: '贷款利息, 房贷利息',
  },
  addressee: { en: 'your', de: 'dein, deine, deinem, deiner, sie haben', fr: 'votre', sv: 'du har' },
  /** Suggests that someone else paid the user: "Ana wired me 20". */
  objectPronoun: { en: 'me', es: 'te, nos', de: 'mir, dir, uns', fr: 'm a, m ont, vous', zh: '给我' },
  /** Continues a description after its price: "dinner 25 with Ana". */
  companionPreposition: { en: 'with', es: 'con', de: 'mit', fr: 'avec' },
  perUnit: { en: 'each, apiece', es: 'cada uno, cada una', de: 'pro stück', fr: 'chacun, chacune' },
  conjunction: { en: 'and, then, plus, also', es: 'y', de: 'und', fr: 'et, puis', ja: 'そして', zh: '然后, 还有' },
  /** Connects a quantity or a description to its price. */
  pricePreposition: { en: 'for', es: 'por, para', de: 'für', fr: 'pour' },
  /** Makes income of an item that starts with its amount: "50 from Ana". */
  sourcePreposition: { en: 'from', de: 'von' },
  filler: {
    en: 'i, we, you, have, ve, just, on, at, of, to, in, as, a, an, the, my, was, were, is, it, about, around, um, uh',
    es: 'en, de, el, un, una',
    de: 'ich, du, habe, hast, an, beim, bei, im',
    fr: 'j ai, au, une, du',
  },
  /** Follows a number that is a quantity. */
  unit: {
    en: `x, kg, g, l, ml, lb, lbs, oz, km, miles, pcs, pack, liters, litres, gallons, people, nights, days, weeks, months,
      hours, minutes, o clock, percent`,
    es: 'personas, noches, litros',
    de: 'stück, personen, nächte, liter, uhr',
    fr: 'personnes, nuits',
  },
} satisfies Record<string, Vocabulary>;

/** Chinese and Japanese characters that make the number before them a count, a date or a line number. */
export const COUNTER_CHARACTERS = '个個杯本枚件张張瓶份斤次名号號点時泊年月日期笔';

export const MULTIPLIERS: Readonly<Record<string, number>> = { k: 1000, 千: 1000, 천: 1000, 万: 10_000, 만: 10_000 };
