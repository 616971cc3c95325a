from uuid import UUID

from sqlalchemy import bindparam, func, insert, select, union_all

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.names import normalize_name
from cesta_clara.database import execute
from cesta_clara.stores.models import Store, StoreAlias
from cesta_clara.stores.schemas import CreateStoreOperation
from cesta_clara.sync.operations import OperationContext

MAX_STORES = 200

_SELECT_SURVIVING_ID = union_all(
    select(Store.id).where(Store.user_id == bindparam("user"), Store.id == bindparam("store")),
    select(StoreAlias.store_id).where(
        StoreAlias.user_id == bindparam("user"), StoreAlias.id == bindparam("store")
    ),
)


def build_name_key(name: str, city: str | None) -> str:
    # A normalized name contains no tab, so different pairs never share a key.
    return f"{normalize_name(name)}\t{normalize_name(city or '')}"


def create_store(context: OperationContext, operation: CreateStoreOperation) -> None:
    """Create the store, or make its id an alias of the one with the same name and city."""
    user_id, store = context.user_id, operation.store
    if _find_surviving_id(user_id, store.id):
        return

    name_key = build_name_key(store.name, store.city)
    duplicate_id = execute(
        select(Store.id)
        .where(Store.user_id == user_id, Store.name_key == name_key)
        .order_by(Store.cnpj.nulls_first())
    ).scalar()
    if duplicate_id:
        execute(insert(StoreAlias).values(user_id=user_id, id=store.id, store_id=duplicate_id))
        return

    require_store_capacity(user_id)
    execute(
        insert(Store).values(
            user_id=user_id,
            id=store.id,
            name=store.name,
            city=store.city or None,
            name_key=name_key,
        )
    )


def resolve_store_id(user_id: UUID, store_id: UUID) -> UUID:
    """Return the id of the store that `store_id` stands for, after any merge."""
    surviving_id = _find_surviving_id(user_id, store_id)
    if surviving_id is None:
        raise ApiError(ErrorCode.STORE_NOT_FOUND, f"no store has id {store_id}")
    return surviving_id


def require_store_capacity(user_id: UUID) -> None:
    if execute(select(func.count()).where(Store.user_id == user_id)).scalar_one() >= MAX_STORES:
        raise ApiError(ErrorCode.TOO_MANY_STORES, f"the user already has {MAX_STORES} stores")


def _find_surviving_id(user_id: UUID, store_id: UUID) -> UUID | None:
    return execute(_SELECT_SURVIVING_ID, {"user": user_id, "store": store_id}).scalar()
