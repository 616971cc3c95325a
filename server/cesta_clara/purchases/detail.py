from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, select

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.json_queries import build_json_object, select_json_array
from cesta_clara.database import execute
from cesta_clara.product_links.receipt_lines import PrintedLine, build_receipt_lines
from cesta_clara.product_links.schemas import LinkedProduct
from cesta_clara.product_links.service import read_links
from cesta_clara.purchases import schemas
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stores.models import Store
from cesta_clara.stores.queries import STORE_JSON

_STOCK_UPDATE_JSON = build_json_object(
    stock_item_id=PurchaseItem.stock_item_id,
    added_quantity=PurchaseItem.stock_added_quantity,
    unit=PurchaseItem.stock_unit,
)

_SELECT_ITEMS = (
    select(
        PurchaseItem.id,
        PurchaseItem.name,
        PurchaseItem.barcode,
        PurchaseItem.quantity,
        PurchaseItem.unit,
        PurchaseItem.unit_price,
        PurchaseItem.line_total,
        PurchaseItem.category,
        PurchaseItem.description,
        PurchaseItem.store_code,
        PurchaseItem.source_barcode,
        case((PurchaseItem.stock_item_id.is_not(None), _STOCK_UPDATE_JSON)).label("stock_update"),
    )
    .where(
        PurchaseItem.user_id == bindparam("user"), PurchaseItem.purchase_id == bindparam("purchase")
    )
    .order_by(PurchaseItem.position)
)

_SELECT_PURCHASE = (
    select(
        Purchase.id,
        Purchase.purchased_at,
        Purchase.source,
        Purchase.total,
        Purchase.discount,
        Purchase.skipped_item_count,
        Purchase.kept_stock_updates,
        STORE_JSON.label("store"),
        select_json_array(_SELECT_ITEMS).label("items"),
    )
    .join_from(Purchase, Store)
    .where(IS_VISIBLE_PURCHASE, Purchase.id == bindparam("purchase"))
)


def read_purchase(user: CurrentUser, purchase_id: UUID) -> schemas.Purchase:
    parameters = {**build_visibility_parameters(user), "purchase": purchase_id}
    row = execute(_SELECT_PURCHASE, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no purchase has id {purchase_id}")
    if row.source == PurchaseSource.RECEIPT:
        _add_receipt_lines(user, row.store["cnpj"], row.items)
    return schemas.Purchase.model_validate(row)


def _add_receipt_lines(user: CurrentUser, cnpj: str, items: list[dict[str, Any]]) -> None:
    lines = [
        PrintedLine(item["description"], item["store_code"], item["source_barcode"])
        for item in items
    ]
    link_by_code = read_links(user.id, cnpj, {line.store_code for line in lines})
    for item, line in zip(items, build_receipt_lines(user, lines, link_by_code), strict=True):
        # A replaced manual purchase named this line. A link extends that to other receipts.
        if line.link is None and line.suggestion is None and item["name"] != line.description:
            line.suggestion = LinkedProduct(
                name=item["name"], barcode=item["barcode"], pack_size=None
            )
        item["receipt_line"] = line
