const PORTAL_URL = 'http://www.sefaz.mt.gov.br/nfce/consultanfce';

function buildQrCode(accessKey: string, environment = 1) {
  return `${PORTAL_URL}?p=${accessKey}|2|${environment}|1|${'A'.repeat(40)}`;
}

/** The QR code of each receipt in server/dev/stubs/receipts.json. The stub dates them today. */
export const SAMPLE_RECEIPTS = {
  valid: buildQrCode('51270100111222000100650000000000011123456786'),
  second: buildQrCode('51270100111222000100650010000000011123456782'),
  discounted: buildQrCode('51270100333444000100650020000000011123456789'),
  large: buildQrCode('51270100333444000100650030000000011123456785'),
  medium: buildQrCode('51270100333444000100650040000000011123456781'),
  cancelled: buildQrCode('51270100111222000100650050000000011123456788'),
  notTransmitted: buildQrCode('51270100111222000100650060000000011123456784'),
  invalid: buildQrCode('51270100111222000100650070000000011123456780'),
  error: buildQrCode('51270100111222000100650080000000011123456787'),
  slow: buildQrCode('51270100111222000100650090000000011123456783'),
  otherState: buildQrCode('35270100111222000100650100000000011123456788'),
  testEnvironment: buildQrCode('51270100111222000100650110000000011123456788', 2),
};
