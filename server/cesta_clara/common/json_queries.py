"""Nests the rows of a query in another query's result, which saves a round trip."""

from itertools import chain
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Numeric,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    select,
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


def _preserve_decimal(column: ColumnElement[Any]) -> ColumnElement[Any]:
    # A JSON number would be parsed as a binary float.
    return cast(column, Text).label(column.key) if isinstance(column.type, Numeric) else column
