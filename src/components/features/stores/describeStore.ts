import type { Store } from '@/types/api';

function formatCnpj(cnpj: string): string {
  return cnpj.replace(/^(.{2})(.{3})(.{3})(.{4})(.{2})$/, '$1.$2.$3/$4-$5');
}

/** Returns "Cuiabá · CNPJ 12.345.678/0001-95", or as much of it as is known. */
export function describeStore({ city, cnpj }: Store): string {
  return [city, cnpj && `CNPJ\u00a0${formatCnpj(cnpj)}`].filter(Boolean).join(' · ');
}
