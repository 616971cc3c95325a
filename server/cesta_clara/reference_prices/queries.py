from sqlalchemy import bindparam, func, select

from cesta_clara.database import execute
from cesta_clara.receipts.printed_values import PORTAL_TIME_ZONE
from cesta_clara.reference_prices import schemas
from cesta_clara.reference_prices.models import ReferencePrice

MAX_STORE_COUNT = 20

_MONTH = func.to_char(
    func.timezone(PORTAL_TIME_ZONE.key, ReferencePrice.updated_at), "YYYY-MM"
).label("month")
_SELECT_PRICES = (
    select(ReferencePrice, _MONTH)
    .where(ReferencePrice.barcode == bindparam("barcode"), ReferencePrice.successor_cnpj.is_(None))
    .order_by(_MONTH.desc(), ReferencePrice.median_price, ReferencePrice.store_key)
    .limit(MAX_STORE_COUNT)
)


def read_reference_prices(barcode: str) -> schemas.ReferencePrices:
    rows = execute(_SELECT_PRICES, {"barcode": barcode}).all()
    return schemas.ReferencePrices.model_validate({"prices": rows})
