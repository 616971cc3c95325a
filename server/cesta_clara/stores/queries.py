"""Statements that read the stores of the user in the `user` parameter."""

from sqlalchemy import JSON, bindparam, func, select

from cesta_clara.stores.models import Store

STORE_JSON = func.json_build_object(
    "id", Store.id, "name", Store.name, "city", Store.city, "cnpj", Store.cnpj, type_=JSON
)

SELECT_STORES = (
    select(Store.id, Store.name, Store.city, Store.cnpj)
    .where(Store.user_id == bindparam("user"))
    .order_by(Store.name_key, Store.id)
)
