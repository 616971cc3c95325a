"""Moves many rows as one JSON value, which saves round trips and per-row work in the driver."""

from collections.abc import Iterable
from itertools import chain
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Numeric,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    func,
    select,
    sql,
)


def select_json_array(query: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Return a subquery whose value is the rows of `query`, in order, as a list of dicts."""
    columns = [_preserve_decimal(column) for column in query.selected_columns]
    rows = query.with_only_columns(*columns).subquery()
    aggregate = func.coalesce(
        func.json_agg(rows.table_valued()), func.json_build_array(), type_=JSON
    )
    return select(aggregate).scalar_subquery()


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Return an expression whose value is a dict of `columns`."""
    pairs = ((name, _preserve_decimal(column.label(name))) for name, column in columns.items())
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


def unpack_json_rows(
    parameter_name: str, columns: Iterable[ColumnElement[Any]]
) -> TableValuedAlias:
    """Return a table with `columns`, whose rows are the dicts in that parameter's list."""
    rows = func.json_to_recordset(bindparam(parameter_name, type_=JSON))
    definitions = (sql.column(column.name, column.type) for column in columns)
    return rows.table_valued(*definitions).render_derived(with_types=True)


def _preserve_decimal(column: ColumnElement[Any]) -> ColumnElement[Any]:
    # A JSON number would be parsed as a binary float.
    return cast(column, Text).label(column.key) if isinstance(column.type, Numeric) else column
