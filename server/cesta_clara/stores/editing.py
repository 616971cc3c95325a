"""Renames and merges stores."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, insert, select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase
from cesta_clara.reference_prices.scheduling import schedule_store_refresh
from cesta_clara.stores.models import Store, StoreAlias
from cesta_clara.stores.schemas import MergeStoresOperation, RenameStoreOperation
from cesta_clara.stores.service import build_name_key, resolve_store_id
from cesta_clara.sync.operations import OperationContext


def rename_store(context: OperationContext, operation: RenameStoreOperation) -> None:
    is_store = _build_store_condition(context.user_id, operation.store_id)
    store = execute(select(Store).where(is_store)).one()
    if store.renamed_at is not None and store.renamed_at > context.edited_at:
        return

    name_key = build_name_key(operation.name, operation.city)
    select_namesake = select(Store.id).where(
        Store.user_id == context.user_id,
        Store.id != store.id,
        Store.name_key == name_key,
        Store.cnpj.is_(None),
    )
    if store.cnpj is None and execute(select_namesake).first():
        raise ApiError(ErrorCode.STORE_NAME_TAKEN, "another store has this name and city")
    execute(
        update(Store)
        .where(is_store)
        .values(
            name=operation.name,
            city=operation.city or None,
            name_key=name_key,
            renamed_at=context.edited_at,
        )
    )
    schedule_store_refresh(store.cnpj or store.name_key, store.cnpj or name_key)


def merge_stores(context: OperationContext, operation: MergeStoresOperation) -> None:
    """The target keeps its name, and takes over the source's purchases and CNPJ."""
    user_id = context.user_id
    is_source = _build_store_condition(user_id, operation.source_store_id)
    is_target = _build_store_condition(user_id, operation.target_store_id)
    source = execute(select(Store).where(is_source)).one()
    target = execute(select(Store).where(is_target)).one()
    if source.id == target.id:
        return
    if source.cnpj and target.cnpj:
        raise ApiError(ErrorCode.STORE_CNPJ_CONFLICT, "the stores have different CNPJs")

    cnpj = target.cnpj or source.cnpj
    for model in (Purchase, StoreAlias):
        execute(
            update(model)
            .where(model.user_id == user_id, model.store_id == source.id)
            .values(store_id=target.id)
        )
    execute(delete(Store).where(is_source))
    execute(
        insert(StoreAlias).values(
            user_id=user_id, id=source.id, store_id=target.id, name_key=source.name_key
        )
    )
    execute(update(Store).where(is_target).values(cnpj=cnpj))
    schedule_store_refresh(source.cnpj or source.name_key, target.cnpj or target.name_key)


def _build_store_condition(user_id: UUID, store_id: UUID) -> ColumnElement[bool]:
    return and_(Store.user_id == user_id, Store.id == resolve_store_id(user_id, store_id))
