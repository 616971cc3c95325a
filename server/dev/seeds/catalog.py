"""What the made-up household buys, where, and at which price."""

import csv
import math
import random
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from cesta_clara.common.units import Unit
from dev.stubs.products import SAMPLE_PRODUCTS

YEARLY_INFLATION = 1.07
DAYS_PER_YEAR = 365


class CatalogProduct(BaseModel):
    name: str
    # The key of this product in the stub Open Food Facts server, if it has a barcode.
    sample: str
    unit: Unit
    price: float
    usual_quantity: float
    interval_days: int

    @property
    def barcode(self) -> str | None:
        return SAMPLE_PRODUCTS[self.sample].barcode if self.sample else None


@dataclass(frozen=True)
class CatalogStore:
    name: str
    city: str
    price_factor: float


def load_catalog() -> dict[str, CatalogProduct]:
    with Path(__file__).with_name("catalog.csv").open(encoding="utf-8") as file:
        return {row["name"]: CatalogProduct.model_validate(row) for row in csv.DictReader(file)}


CATALOG = load_catalog()
STORES = (
    CatalogStore("Supermercado Ipê", "Cuiabá", 1.0),
    CatalogStore("Atacado Rio Claro", "Várzea Grande", 0.93),
    CatalogStore("Mercado Boa Safra", "Cuiabá", 1.02),
    CatalogStore("Empório do Bairro", "Cuiabá", 1.09),
)


def calculate_price(product: CatalogProduct, store: CatalogStore, days_ago: float) -> Decimal:
    """Today's price, adjusted for the store, inflation and the season, and ending in 9."""
    # No store is the cheapest for every product.
    store_factor = store.price_factor * random.Random(product.name + store.name).uniform(0.9, 1.1)
    years_ago = days_ago / DAYS_PER_YEAR
    season_amplitude = 0.12 if product.unit is Unit.KG else 0.04
    season_factor = 1 + season_amplitude * math.sin(math.tau * years_ago + len(product.name))
    price = product.price * store_factor * season_factor / YEARLY_INFLATION**years_ago
    return Decimal(round(price * 10) * 10 - 1) / 100
