import { defineStrings } from '@/i18n/defineStrings';

/** What the shopper can do about each failed import, by error code. */
export const receiptAdvice = defineStrings({
  'pt-BR': {
    not_a_receipt_code: 'Procure o QR code no fim do cupom, perto da chave de acesso.',
    unsupported_state:
      'Por enquanto só importamos notas de Mato Grosso. Você pode registrar esta compra pela lista.',
    invalid_receipt: 'O código está incompleto ou não confere. Estique o papel e escaneie de novo.',
    test_receipt: 'Ela foi emitida em ambiente de teste e não tem valor fiscal.',
    receipt_cancelled: 'Ela não vale mais. Se a loja emitiu outra, escaneie a nova.',
    receipt_not_transmitted:
      'Ela pode levar algumas horas para chegar à Sefaz. Guarde o cupom e tente mais tarde.',
    too_many_receipt_items: 'Uma nota pode ter até 990 itens.',
    portal_unavailable: 'Nada foi salvo. Você pode tentar agora sem escanear de novo.',
    receipt_already_imported: 'Esta compra já está guardada na sua conta.',
    receipt_import_expired: 'Ela vale por uma hora. Busque a nota de novo, sem precisar escanear.',
    offline: 'A importação precisa de internet. Quando o sinal voltar, é só tocar no botão.',
  },
  en: {
    not_a_receipt_code: 'Look for the QR code at the end of the receipt, near the access key.',
    unsupported_state:
      'We import only Mato Grosso receipts for now. You can record this purchase from your list.',
    invalid_receipt:
      'The code is incomplete or does not check out. Flatten the paper and scan it again.',
    test_receipt: 'It was issued in a test environment and records no real purchase.',
    receipt_cancelled: 'This receipt is void. If the store issued another, scan the new one.',
    receipt_not_transmitted:
      'It can take a few hours to reach the tax portal. Keep the receipt and try later.',
    too_many_receipt_items: 'A receipt can have up to 990 items.',
    portal_unavailable: 'Nothing was saved. You can retry now without scanning again.',
    receipt_already_imported: 'This purchase is already in your account.',
    receipt_import_expired: 'It lasts for one hour. Fetch the receipt again, with no second scan.',
    offline: 'Importing needs the internet. When the signal returns, just tap Retry.',
  },
});
