export const accounts = {
  entries: {
    sale: 'Satış',
    sale_return: 'Satış iadesi',
    work_order: 'İş emri',
    deposit: 'Kapora',
    payment: { cash: 'Nakit ödeme', card: 'Kartla ödeme', transfer: 'Havaleyle ödeme' },
    refund: { cash: 'Nakit iade', card: 'Karta iade', transfer: 'Havaleyle iade' },
    openingBalance: 'Açılış bakiyesi',
    debit: 'Borç kaydı',
    credit: 'Alacak kaydı',
    reversal: 'İptal: {{title}}',
  },
};
