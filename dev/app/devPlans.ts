import { resolveLanguage, type Language } from '@/core/languages';
import { formatMoney, getNumberFormatter } from '@/core/money/formatMoney';
import type { BillingPlan } from '@/src/services/billing';

export const PLAN_DURATION_DAYS: Record<string, number> = { yearly: 365, monthly: 30 };

interface Storefront {
  prices: { currency: string; monthlyMinor: number; yearlyMinor: number };
  /** "#" stands for a formatted price or percentage. */
  yearly: { title: string; price: string; description: string; badge: string };
  monthly: { title: string; price: string; description: string };
}

const EURO_PRICES = { currency: 'EUR', monthlyMinor: 399, yearlyMinor: 2999 };

const STOREFRONTS: Record<Language, Storefront> = {
  en: {
    prices: { ...EURO_PRICES, currency: 'USD' },
    yearly: { title: 'Yearly', price: '# / year', description: 'Just # a month', badge: 'Save #' },
    monthly: { title: 'Monthly', price: '# / month', description: 'Billed every month' },
  },
  es: {
    prices: EURO_PRICES,
    yearly: { title: 'Anual', price: '# / año', description: 'Solo # al mes', badge: 'Ahorra un #' },
    monthly: { title: 'Mensual', price: '# / mes', description: 'Se cobra cada mes' },
  },
  de: {
    prices: EURO_PRICES,
    yearly: { title: 'Jährlich', price: '# / Jahr', description: 'Nur # im Monat', badge: '# sparen' },
    monthly: { title: 'Monatlich', price: '# / Monat', description: 'Monatliche Abrechnung' },
  },
  fr: {
    prices: EURO_PRICES,
    yearly: { title: 'Annuel', price: '# / an', description: 'Soit # par mois', badge: '# d’économie' },
    monthly: { title: 'Mensuel', price: '# / mois', description: 'Facturé chaque mois' },
  },
  ja: {
    prices: { currency: 'JPY', monthlyMinor: 600, yearlyMinor: 4500 },
    yearly: { title: '年額プラン', price: '# / 年', description: '月あたり#', badge: '#お得' },
    monthly: { title: '月額プラン', price: '# / 月', description: '毎月のお支払い' },
  },
  zh: {
    prices: { currency: 'CNY', monthlyMinor: 1800, yearlyMinor: 13_800 },
    yearly: { title: '年度会员', price: '# / 年', description: '每月仅 #', badge: '省 #' },
    monthly: { title: '月度会员', price: '# / 月', description: '按月付费' },
  },
};

export function listDevPlans(locale: string): BillingPlan[] {
  const { prices, yearly, monthly } = STOREFRONTS[resolveLanguage([locale])];
  const insertPrice = (template: string, amountMinor: number): string =>
    template.replace('#', () => formatMoney(amountMinor, { locale, currency: prices.currency }));
  const discount = 1 - prices.yearlyMinor / (prices.monthlyMinor * 12);

  return [
    {
      id: 'yearly',
      title: yearly.title,
      priceText: insertPrice(yearly.price, prices.yearlyMinor),
      description: insertPrice(yearly.description, Math.round(prices.yearlyMinor / 12)),
      badge: yearly.badge.replace('#', getNumberFormatter(locale, { style: 'percent' }).format(discount)),
    },
    {
      id: 'monthly',
      title: monthly.title,
      priceText: insertPrice(monthly.price, prices.monthlyMinor),
      description: monthly.description,
    },
  ];
}
