"""Exports every row of a user. It walks the schema, so a new table is included by itself."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, Select, Table, bindparam, select

from cesta_clara.account.schemas import AccountExport
from cesta_clara.auth.codes import calculate_email_digest
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.json_queries import select_json_array
from cesta_clara.common.tables import Base
from cesta_clara.database import execute
from cesta_clara.users.queries import read_email

# A file that the user shares must not help anyone sign in, and `user_id` is the same on every row.
_OMITTED_COLUMNS = {"code_digest", "email_digest", "socket_id", "user_id"}
_ORDER_COLUMNS = ("purchased_at", "purchase_id", "position", "name_key")


def export_account(user_id: UUID) -> AccountExport:
    """Purchases outside a free user's window are included."""
    parameters = {"user": user_id, "digest": calculate_email_digest(read_email(user_id))}
    records = execute(_build_statement(), parameters).one()._asdict()
    return AccountExport(exported_at=get_current_time(), records=records)


@cache
def _build_statement() -> Executable:
    """One statement reads all tables at the same instant. It is built once all models exist."""
    queries = {table.name: _select_own_rows(table) for table in Base.metadata.sorted_tables}
    return select(
        *(
            select_json_array(query).label(to_camel(name))
            for name, query in queries.items()
            if query is not None
        )
    )


def _select_own_rows(table: Table) -> Select[*tuple[Any, ...]] | None:
    if table.name == "users":
        is_own_row = table.c.id == bindparam("user")
    elif "user_id" in table.c:
        is_own_row = table.c.user_id == bindparam("user")
    elif "email_digest" in table.c:
        is_own_row = table.c.email_digest == bindparam("digest")
    else:
        return None
    columns = [
        each.label(to_camel(each.name)) for each in table.c if each.name not in _OMITTED_COLUMNS
    ]
    order = [table.c[name] for name in _ORDER_COLUMNS if name in table.c]
    return select(*columns).where(is_own_row).order_by(*order, *table.primary_key)
