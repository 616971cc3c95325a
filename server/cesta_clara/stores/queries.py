"""Statements that read the stores of the user in the `user` parameter."""

from sqlalchemy import bindparam, select

from cesta_clara.common.json_queries import build_json_object
from cesta_clara.stores.models import Store

STORE_JSON = build_json_object(id=Store.id, name=Store.name, city=Store.city, cnpj=Store.cnpj)

SELECT_STORES = (
    select(Store.id, Store.name, Store.city, Store.cnpj)
    .where(Store.user_id == bindparam("user"))
    .order_by(Store.name_key, Store.id)
)
