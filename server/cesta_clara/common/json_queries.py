"""Nests the rows of a query in another query's result, which saves a round trip."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, Numeric, ScalarSelect, Select, Text, cast, func, select


def select_json_array(query: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Return a subquery whose value is the rows of `query`, in order, as a list of dicts."""
    columns = [_preserve_decimal(column) for column in query.selected_columns]
    rows = query.with_only_columns(*columns).subquery()
    aggregate = func.coalesce(
        func.json_agg(rows.table_valued()), func.json_build_array(), type_=JSON
    )
    return select(aggregate).scalar_subquery()


def _preserve_decimal(column: ColumnElement[Any]) -> ColumnElement[Any]:
    # A JSON number would be parsed as a binary float.
    return cast(column, Text).label(column.key) if isinstance(column.type, Numeric) else column
