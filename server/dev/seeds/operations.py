"""Builds synchronization operations, so that seed data takes the same path as a phone's edits."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import uuid4

Operation = dict[str, object]
Fields = Mapping[str, object]

POSITION_GAP = 1024


def build_store(name: str, city: str | None) -> Fields:
    return {"id": str(uuid4()), "name": name, "city": city}


def build_create_store(store: Fields) -> Operation:
    return {"type": "createStore", "store": store}


def build_item(fields: Fields) -> Fields:
    return {"barcode": None, "quantity": "1", "unit": "un", **fields}


def build_add_list_item(index: int, fields: Fields) -> Operation:
    item = {
        "id": str(uuid4()),
        "inCart": "pricePaid" in fields,
        "pricePaid": None,
        "lineTotal": None,
        "position": index * POSITION_GAP,
    }
    return {"type": "addListItem", "item": {**item, **build_item(fields)}}


def build_add_stock_item(fields: Fields) -> Operation:
    return {"type": "addStockItem", "item": {"id": str(uuid4()), **build_item(fields)}}


def build_checkout(store: Fields, purchased_at: datetime, items: Sequence[Fields]) -> Operation:
    return {
        "type": "checkout",
        "editedAt": purchased_at.isoformat(),
        "purchaseId": str(uuid4()),
        "storeId": store["id"],
        "items": [
            {"listItemId": str(uuid4()), "lineTotal": None, **build_item(fields)}
            for fields in items
        ],
    }
