"""One valid input for each sync operation and each route, on an account from `fill_account`."""

from tests.support.accounts import BARCODE
from tests.support.factories import (
    build_checkout,
    build_list_item,
    build_stock_item,
    build_store,
    create_id,
)
from tests.support.receipts import CNPJ, build_link

TIME_ZONE = "America/Cuiaba"


def build_valid_operations(account):
    item_id, stock_id = account.list_item["id"], account.stock_item["id"]
    changes = {"name": "Sal", "barcode": BARCODE, "quantity": "2", "unit": "kg"}
    return [
        {"type": "addListItem", "item": build_list_item(categoryTags=["en:milks"])},
        {"type": "updateListItem", "itemId": item_id, "changes": {**changes, "pricePaid": "1"}},
        {"type": "moveListItem", "itemId": item_id, "position": 1},
        {"type": "deleteListItem", "itemId": item_id},
        {"type": "restoreListItem", "itemId": item_id},
        {"type": "renameList", "name": "Feira"},
        {"type": "addStockItem", "item": build_stock_item()},
        {"type": "updateStockItem", "itemId": stock_id, "changes": changes},
        {"type": "adjustStockItem", "itemId": stock_id, "delta": "1", "unit": "kg"},
        {"type": "deleteStockItem", "itemId": stock_id},
        {"type": "restoreStockItem", "itemId": stock_id},
        {"type": "createStore", "store": build_store()},
        {"type": "renameStore", "storeId": account.stores[0]["id"], "name": "Ipê 2", "city": None},
        build_checkout(account.stores[0], [account.list_item]),
        {
            "type": "mergeStores",
            "sourceStoreId": account.stores[1]["id"],
            "targetStoreId": account.stores[0]["id"],
        },
        {"type": "deletePurchase", "purchaseId": account.receipt_purchase_id, "revertStock": True},
    ]


def build_valid_inputs(account):
    """Return the query, or for POST and PUT the body, by method and OpenAPI path."""
    link = build_link(barcode=BARCODE, packSize={"quantity": "5", "unit": "kg"})
    return {
        ("GET", "/snapshot"): {"deviceId": create_id(), "knownRevision": 1},
        ("GET", "/summary"): {"timeZone": TIME_ZONE},
        ("GET", "/purchases"): {
            "timeZone": TIME_ZONE,
            "storeIds": account.stores[0]["id"],
            "from": "2020-01-01",
            "to": "2090-01-01",
            "minTotal": "0",
            "maxTotal": "100",
            "category": "dairy",
            "cursor": f"{4 * 10**15}_{'0' * 32}",
            "limit": 10,
        },
        ("GET", "/price-history"): {"barcode": BARCODE, "timeZone": TIME_ZONE},
        ("GET", "/reference-prices"): {"barcode": BARCODE},
        ("GET", "/receipt-imports/{import_id}"): {"timeZone": TIME_ZONE},
        ("DELETE", "/product-links"): {"cnpj": CNPJ, "storeCode": "104233"},
        ("PUT", "/product-links"): {"cnpj": CNPJ, "links": [link]},
        ("PUT", "/subscription"): {"purchaseToken": "token"},
        ("POST", "/auth/codes"): {"email": "visitor@example.com", "language": "en"},
        ("POST", "/auth/sessions"): {"email": "visitor@example.com", "code": "123456"},
        ("POST", "/receipt-imports"): {"qrCode": "text"},
        ("POST", "/receipt-imports/{import_id}/purchase"): {
            "links": [link],
            "removeListItemIds": [account.list_item["id"]],
            "replacePurchaseId": None,
        },
        ("POST", "/sync"): {
            "deviceId": create_id(),
            "sentAt": "2027-01-05T12:00:00Z",
            "knownRevision": 1,
            "operations": [],
        },
    }
