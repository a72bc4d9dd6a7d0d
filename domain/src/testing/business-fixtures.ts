export function buildProduct(overrides = {}) {
  return { name: 'Vanilla shake', listPriceCents: 100_000, currency: 'MXN', daysSupply: 30, ...overrides };
}

export function buildLine(overrides = {}) {
  return {
    productId: 'shake',
    productName: 'Vanilla shake',
    listPriceCents: 100_000,
    discountPct: 35,
    taxPct: 16,
    daysSupply: 30,
    qty: 1,
    priceChargedCents: 116_000,
    ...overrides,
  };
}

export function buildSale(overrides = {}) {
  return {
    customerId: 'ana',
    date: '2027-01-31',
    recordedAt: '2027-01-31T18:00:00.000Z',
    currency: 'MXN',
    lines: [buildLine()],
    ...overrides,
  };
}

export function buildPayment(overrides = {}) {
  return { customerId: 'ana', date: '2027-02-10', amountCents: 50_000, currency: 'MXN', ...overrides };
}
