"""The contents of the free and Pro test logins."""

from typing import Literal

from dev.seeds.catalog import CATALOG, DAYS_PER_YEAR
from dev.seeds.history import build_history, list_regular_trip_days
from dev.seeds.operations import Fields, Operation, build_add_list_item, build_add_stock_item

Preset = Literal["empty", "free", "pro"]

# Eight trips inside the free 90-day window and three outside it.
FREE_TRIP_DAYS_AGO = (2, 6, 13, 21, 30, 44, 58, 75, 120, 150, 200)


def describe_product(name: str, quantity: str, **fields: str) -> Fields:
    product = CATALOG[name]
    identity = {"name": name, "barcode": product.barcode, "unit": product.unit}
    return {**identity, "quantity": quantity, **fields}


LIST_ITEMS = (
    describe_product("Leite integral", "6"),
    describe_product("Café torrado 500 g", "1"),
    describe_product("Tomate", "1.5"),
    describe_product("Biscoito recheado de chocolate", "2"),
    describe_product("Peito de frango", "1"),
    describe_product("Detergente neutro", "3"),
    {"name": "Pilhas AA"},
    describe_product("Arroz branco tipo 1", "1", pricePaid="27.49"),
    describe_product("Feijão carioca", "2", pricePaid="7.89"),
)

STOCK_ITEMS = (
    describe_product("Leite integral", "2"),
    describe_product("Arroz branco tipo 1", "1"),
    describe_product("Macarrão espaguete", "3"),
    describe_product("Molho de tomate", "4"),
    describe_product("Batata", "1.5"),
    describe_product("Papel higiênico 12 rolos", "1"),
    describe_product("Queijo muçarela", "300", unit="g"),
    describe_product("Óleo de soja 900 ml", "0"),
    describe_product("Sabão em pó 1,6 kg", "0"),
)


def build_preset(preset: Preset) -> list[Operation]:
    if preset == "empty":
        return []
    trip_days_ago = (
        FREE_TRIP_DAYS_AGO if preset == "free" else list_regular_trip_days(2 * DAYS_PER_YEAR)
    )
    # Stock comes after the history, whose checkouts would otherwise add to it.
    return [
        *build_history(trip_days_ago),
        *(build_add_stock_item(fields) for fields in STOCK_ITEMS),
        *(build_add_list_item(index, fields) for index, fields in enumerate(LIST_ITEMS)),
        {"type": "renameList", "name": "Compras da semana"},
    ]
