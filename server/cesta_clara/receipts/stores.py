"""Matches a receipt's issuer to one of the user's stores."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, and_, insert, or_, select, update

from cesta_clara.database import execute
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.reference_prices.scheduling import schedule_store_refresh
from cesta_clara.stores.models import Store
from cesta_clara.stores.service import build_name_key, require_store_capacity


def find_issuer_store(user_id: UUID, receipt: ParsedReceipt) -> Row[*tuple[Any, ...]] | None:
    """Return the store with the issuer's CNPJ, or else a typed one with its name and city."""
    name_key = build_name_key(receipt.store_name, receipt.city)
    is_typed_namesake = and_(Store.cnpj.is_(None), Store.name_key == name_key)
    return execute(
        select(Store)
        .where(Store.user_id == user_id, or_(Store.cnpj == receipt.cnpj, is_typed_namesake))
        .order_by(Store.cnpj.nulls_last())
    ).first()


def save_issuer_store(user_id: UUID, receipt: ParsedReceipt) -> UUID:
    if store := find_issuer_store(user_id, receipt):
        store_id: UUID = store.id
        if store.cnpj is None:
            schedule_store_refresh(store.name_key, receipt.cnpj)
            execute(update(Store).filter_by(user_id=user_id, id=store_id).values(cnpj=receipt.cnpj))
        return store_id

    require_store_capacity(user_id)
    store_id = uuid4()
    execute(
        insert(Store).values(
            user_id=user_id,
            id=store_id,
            name=receipt.display_name,
            city=receipt.display_city,
            cnpj=receipt.cnpj,
            name_key=build_name_key(receipt.store_name, receipt.city),
        )
    )
    return store_id
