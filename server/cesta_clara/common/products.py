"""The rule for when two items are the same product, as SQL."""

from typing import Any

from sqlalchemy import ColumnElement, func


def build_same_product_condition(first: type[Any], second: type[Any]) -> ColumnElement[bool]:
    """Compare two models by `barcode` if both rows have one, and otherwise by `name_key`."""
    return func.coalesce(first.barcode == second.barcode, first.name_key == second.name_key)
