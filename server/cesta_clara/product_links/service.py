"""Stores links and applies them to past receipts. Stock is never changed retroactively."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, insert, select, update

from cesta_clara.database import execute
from cesta_clara.product_links.linked_items import build_linked_item
from cesta_clara.product_links.models import ProductLink
from cesta_clara.product_links.schemas import LinkedProduct, NewProductLink, PackSize
from cesta_clara.purchases.items import build_product_columns
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.receipts.parsed_receipt import ParsedItem
from cesta_clara.stores.models import Store

_IS_LINK = (
    ProductLink.user_id == bindparam("user"),
    ProductLink.cnpj == bindparam("cnpj"),
    ProductLink.store_code == any_(bindparam("codes")),
)
_SELECT_LINKS = select(ProductLink).where(*_IS_LINK)
_DELETE_LINKS = delete(ProductLink).where(*_IS_LINK)

_SELECT_PRINTED_LINES = (
    select(
        PurchaseItem.id,
        PurchaseItem.description,
        PurchaseItem.store_code,
        PurchaseItem.source_barcode.label("barcode"),
        PurchaseItem.quantity,
        PurchaseItem.unit,
        PurchaseItem.unit_price,
        PurchaseItem.line_total,
    )
    .join_from(PurchaseItem, Purchase)
    .join(Store)
    .where(
        PurchaseItem.user_id == bindparam("user"),
        Store.cnpj == bindparam("cnpj"),
        PurchaseItem.store_code == any_(bindparam("codes")),
    )
)
_UPDATE_ITEM = update(PurchaseItem).where(
    PurchaseItem.user_id == bindparam("user"), PurchaseItem.id == bindparam("item")
)


def read_links(user_id: UUID, cnpj: str, store_codes: Collection[str]) -> dict[str, LinkedProduct]:
    """Return the links that exist, by store code."""
    return {
        row.store_code: LinkedProduct(
            name=row.name,
            barcode=row.barcode,
            pack_size=row.pack_unit and PackSize(quantity=row.pack_quantity, unit=row.pack_unit),
        )
        for row in execute(_SELECT_LINKS, _build_key(user_id, cnpj, store_codes))
    }


def save_links(user_id: UUID, cnpj: str, links: Sequence[NewProductLink]) -> None:
    row_by_code = {
        link.store_code: {
            "user_id": user_id,
            "cnpj": cnpj,
            "store_code": link.store_code,
            "name": link.name,
            "barcode": link.barcode,
            "pack_quantity": link.pack_size and link.pack_size.quantity,
            "pack_unit": link.pack_size and link.pack_size.unit,
        }
        for link in links
    }
    if row_by_code:
        execute(_DELETE_LINKS, _build_key(user_id, cnpj, row_by_code))
        execute(insert(ProductLink), list(row_by_code.values()))
        _update_past_items(user_id, cnpj, row_by_code)


def remove_link(user_id: UUID, cnpj: str, store_code: str) -> None:
    execute(_DELETE_LINKS, _build_key(user_id, cnpj, [store_code]))
    _update_past_items(user_id, cnpj, [store_code])


def _update_past_items(user_id: UUID, cnpj: str, store_codes: Collection[str]) -> None:
    link_by_code = read_links(user_id, cnpj, store_codes)
    changes = []
    for row in execute(_SELECT_PRINTED_LINES, _build_key(user_id, cnpj, store_codes)):
        line = ParsedItem.model_validate(row, from_attributes=True)
        item = build_linked_item(line, link_by_code.get(row.store_code))
        changes.append({"user": user_id, "item": row.id, **build_product_columns(item)})
    if changes:
        execute(_UPDATE_ITEM, changes)


def _build_key(user_id: UUID, cnpj: str, store_codes: Collection[str]) -> dict[str, object]:
    return {"user": user_id, "cnpj": cnpj, "codes": list(store_codes)}
