"""The rule for when two items are the same product."""

from collections.abc import Collection
from typing import Any, Protocol

from sqlalchemy import ColumnElement, func

from cesta_clara.common.names import normalize_name


class Product(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def barcode(self) -> str | None: ...


class ProductSet:
    """Compares by barcode if both products have one, and otherwise by normalized name."""

    def __init__(self, products: Collection[Product]) -> None:
        self._barcodes = {product.barcode for product in products}
        self._name_keys = {normalize_name(product.name) for product in products}
        self._name_keys_without_barcode = {
            normalize_name(product.name) for product in products if product.barcode is None
        }

    def __contains__(self, product: Product) -> bool:
        name_key = normalize_name(product.name)
        if product.barcode is None:
            return name_key in self._name_keys
        return product.barcode in self._barcodes or name_key in self._name_keys_without_barcode


def build_same_product_condition(first: type[Any], second: type[Any]) -> ColumnElement[bool]:
    """Compare two models by `barcode` if both rows have one, and otherwise by `name_key`."""
    return func.coalesce(first.barcode == second.barcode, first.name_key == second.name_key)
