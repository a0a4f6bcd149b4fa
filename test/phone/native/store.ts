export const purchases = [];

export const StoreBilling = {
  getPrice: async () => '€14.99',
  getPurchases: async () => purchases,
  async purchase(productId) {
    purchases.push({ productId, isPaid: true });
    return 'finished';
  },
};
