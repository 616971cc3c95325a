from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import aliased

from cesta_clara.database import execute
from cesta_clara.receipts.printed_values import PORTAL_TIME_ZONE
from cesta_clara.reference_prices import schemas
from cesta_clara.reference_prices.models import ReferencePrice

MAX_STORE_COUNT = 20

_MONTH = func.to_char(
    func.timezone(PORTAL_TIME_ZONE.key, ReferencePrice.updated_at), "YYYY-MM"
).label("month")
_Successor = aliased(ReferencePrice)
_HAS_SUCCESSOR = exists().where(
    _Successor.barcode == ReferencePrice.barcode,
    _Successor.store_key == ReferencePrice.successor_cnpj,
)
_SELECT_PRICES = (
    select(ReferencePrice, _MONTH)
    .where(ReferencePrice.barcode == bindparam("barcode"), ~_HAS_SUCCESSOR)
    .order_by(_MONTH.desc(), ReferencePrice.median_price, ReferencePrice.store_key)
    .limit(MAX_STORE_COUNT)
)


def read_reference_prices(barcode: str) -> schemas.ReferencePrices:
    rows = execute(_SELECT_PRICES, {"barcode": barcode}).all()
    return schemas.ReferencePrices.model_validate({"prices": rows})
