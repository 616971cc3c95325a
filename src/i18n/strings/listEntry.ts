import { defineStrings } from '@/i18n/defineStrings';

export const listEntry = defineStrings({
  'pt-BR': {
    placeholder: 'Adicionar: “2 kg de arroz”',
    interpretation: 'Será adicionado: {{name}}, {{measure}}',
    added: '{{name}} na lista ({{measure}})',
    pasted_one: '1 item adicionado',
    pasted_other: '{{count}} itens adicionados',
    pastedLineTooLong:
      'A linha “{{start}}…” passa de {{maxLength}} caracteres. Encurte-a e envie de novo.',
    pasteHint: 'Já tem uma lista? Cole no campo acima.',
  },
  en: {
    placeholder: 'Add: “2 kg of rice”',
    interpretation: 'Will be added: {{name}}, {{measure}}',
    added: '{{name}} added ({{measure}})',
    pasted_one: '1 item added',
    pasted_other: '{{count}} items added',
    pastedLineTooLong:
      'The line “{{start}}…” is over {{maxLength}} characters. Shorten it and send it again.',
    pasteHint: 'Already have a list? Paste it above.',
  },
});
