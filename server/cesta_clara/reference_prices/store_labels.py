"""Names a store in public without revealing what any one user calls it."""

from typing import NamedTuple

from sqlalchemy import func, select, union

from cesta_clara.database import execute
from cesta_clara.purchases.joins import IS_STORE_OF_PURCHASE
from cesta_clara.purchases.models import Purchase
from cesta_clara.reference_prices.models import MIN_SAMPLE_COUNT
from cesta_clara.stores.models import Store, StoreAlias, build_store_key


class StoreLabel(NamedTuple):
    name: str
    city: str | None


def find_public_label(store_key: str) -> StoreLabel | None:
    """Return the issuer of the store's latest receipt, or else a name that enough users share."""
    select_issuer = (
        select(Purchase.issuer_name, Purchase.issuer_city)
        .join(Store, IS_STORE_OF_PURCHASE)
        .where(build_store_key() == store_key, Purchase.issuer_name.is_not(None))
        .order_by(Purchase.purchased_at.desc())
        .limit(1)
    )
    # Names with one key differ in case, accents and spacing only.
    select_shared_name = (
        select(func.mode().within_group(Store.name), func.mode().within_group(Store.city))
        .where(build_store_key() == store_key)
        .group_by(Store.name_key)
        .having(func.count() >= MIN_SAMPLE_COUNT)
        .order_by(func.count().desc(), Store.name_key)
    )
    row = execute(select_issuer).first() or execute(select_shared_name).first()
    return StoreLabel(*row) if row else None


def list_shared_name_keys(store_key: str) -> list[str]:
    """Return the name keys that enough users have for a CNPJ. A typed store's key has none."""
    has_cnpj = (build_store_key() == store_key, Store.cnpj.is_not(None))
    names = union(
        select(Store.user_id, Store.name_key).where(*has_cnpj),
        select(Store.user_id, StoreAlias.name_key)
        .join_from(Store, StoreAlias)
        .where(*has_cnpj, StoreAlias.name_key.is_not(None)),
    ).subquery()
    statement = (
        select(names.c.name_key)
        .group_by(names.c.name_key)
        .having(func.count() >= MIN_SAMPLE_COUNT)
        # Each key is then locked, and one order for all tasks prevents a deadlock.
        .order_by(names.c.name_key)
    )
    return list(execute(statement).scalars())
