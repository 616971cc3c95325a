"""Builds request JSON. Keyword arguments override fields, under their camelCase names."""

from uuid import uuid4

CHECKOUT_FIELDS = ("name", "barcode", "quantity", "unit", "pricePaid", "lineTotal")


def create_id():
    return str(uuid4())


def build_list_item(**fields):
    return {
        "id": create_id(),
        "name": "Leite",
        "barcode": None,
        "quantity": "1",
        "unit": "un",
        "inCart": False,
        "pricePaid": None,
        "lineTotal": None,
        "position": 1024,
        **fields,
    }


def build_store(**fields):
    return {"id": create_id(), "name": "Mercado Ipê", "city": "Cuiabá", **fields}


def build_checkout(store, items, **fields):
    return {
        "type": "checkout",
        "purchaseId": create_id(),
        "storeId": store["id"],
        "items": [
            {"listItemId": item["id"], **{name: item[name] for name in CHECKOUT_FIELDS}}
            for item in items
        ],
        **fields,
    }


def build_add(item):
    return {"type": "addListItem", "item": item}


def build_update(item, **changes):
    return {"type": "updateListItem", "itemId": item["id"], "changes": changes}


def build_move(item, position):
    return {"type": "moveListItem", "itemId": item["id"], "position": position}


def build_delete(item):
    return {"type": "deleteListItem", "itemId": item["id"]}


def build_restore(item):
    return {"type": "restoreListItem", "itemId": item["id"]}


def build_stock_item(**fields):
    return {
        "id": create_id(),
        "name": "Leite",
        "barcode": None,
        "quantity": "1",
        "unit": "un",
        **fields,
    }


def build_adjust(item, delta):
    return {"type": "adjustStockItem", "itemId": item["id"], "delta": delta, "unit": item["unit"]}
